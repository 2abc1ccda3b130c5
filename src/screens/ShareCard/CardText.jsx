import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';

/** Text on a share card. The picture is the same whatever text size the phone has. */
export function CardText({ size, style, ...props }) {
  return <AppText allowFontScaling={false} style={[styles[size], style]} {...props} />;
}

const styles = StyleSheet.create({
  brand: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '900',
    letterSpacing: -0.6,
    textTransform: 'uppercase',
  },
  name: { fontSize: 68, lineHeight: 80, fontWeight: '900', letterSpacing: -2 },
  longName: { fontSize: 40, lineHeight: 48, fontWeight: '900', letterSpacing: -1 },
  number: { fontSize: 48, lineHeight: 56, fontWeight: '800', letterSpacing: -1.5 },
  lead: { fontSize: 22, lineHeight: 28, fontWeight: '500' },
  body: { fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontSize: 17, lineHeight: 22, fontWeight: '800' },
  label: {
    fontSize: 15,
    lineHeight: 20,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});
