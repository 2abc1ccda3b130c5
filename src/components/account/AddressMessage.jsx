import { AppText } from '../AppText';

const ADDRESS_PATTERN = /(\S+@\S+)/;

/** Inline text whose e-mail addresses stand out, so that a wrong one is noticed. */
export function AddressMessage({ text }) {
  return text.split(ADDRESS_PATTERN).map((part, index) =>
    part.includes('@') ? (
      <AppText key={index} variant="bodyStrong">
        {part}
      </AppText>
    ) : (
      part
    ),
  );
}
