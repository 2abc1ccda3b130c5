import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { SectionTitle } from '../SectionTitle';
import { Column } from '../Stack';
import { GaitCorrectionSheet } from './GaitCorrectionSheet';
import { SectionRow } from './SectionRow';

const getSectionKey = section => String(section.idx);

/**
 * A scrolling page of `children` followed by the virtualized `sections`. With `onCorrect`, a row
 * opens the correction sheet. Other props go to the FlatList.
 */
export function RideSectionList({ sections, onCorrect, children, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const bottomInset = useBottomInset();
  const [selectedSection, setSelectedSection] = useState(null);

  const header = (
    <Column gap="md">
      {children}
      {sections.length > 0 ? (
        <View>
          <SectionTitle title={t('sessions.sections.title')} />
          {onCorrect ? (
            <AppText variant="secondary" style={styles.hint}>
              {t('sessions.sections.hint')}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </Column>
  );

  return (
    <>
      <FlatList
        data={sections}
        keyExtractor={getSectionKey}
        renderItem={({ item }) => (
          <SectionRow section={item} onSelect={onCorrect ? setSelectedSection : null} />
        )}
        ListHeaderComponent={header}
        windowSize={7}
        // On Android, clipping takes the focus from a text input in the header.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
        {...props}
      />
      {selectedSection ? (
        <GaitCorrectionSheet
          section={selectedSection}
          sections={sections}
          onCorrect={onCorrect}
          onClose={() => setSelectedSection(null)}
        />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg },
  hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
}));
