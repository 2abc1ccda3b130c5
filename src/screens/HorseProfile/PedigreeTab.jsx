import pencilIcon from '@iconify-icons/mdi/pencil-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HorseAvatar } from '../../components/horses/HorseAvatar';
import { Column, Row } from '../../components/Stack';
import { getShortHorseName } from '../../data/horses/horseNames';
import { hasPermission } from '../../data/horses/permissions';
import { createThemedStyles } from '../../theme';

const LINE_WIDTH = 2;

function AncestorName({ name }) {
  const shortName = getShortHorseName(name);
  const origin = name.slice(shortName.length).trim();
  return (
    <View>
      <AppText variant="bodyStrong">{shortName}</AppText>
      {origin ? <AppText variant="caption">{origin}</AppText> : null}
    </View>
  );
}

function AncestorNode({ horse, relation, isParent = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = horse[relation];
  return (
    <View accessible style={[styles.node, isParent && styles.parent, !name && styles.unknown]}>
      <AppText variant="caption" color={name ? 'accentText' : 'secondaryText'}>
        {t(`horses.ancestors.${relation}`)}
      </AppText>
      {name ? (
        <AncestorName name={name} />
      ) : (
        <AppText variant="secondary">{t('horses.pedigree.unknown')}</AppText>
      )}
    </View>
  );
}

/** A parent and its two parents. The trunk passes the sire's branch and ends at the dam's. */
function ParentBranch({ horse, relation }) {
  const styles = useStyles();
  return (
    <Row align="stretch">
      <View style={styles.trunkArea}>
        <View style={styles.trunkElbow} />
        {relation === 'sire' ? <View style={styles.trunk} /> : null}
      </View>
      <Row isFlexible style={styles.generations}>
        <Column isFlexible>
          <AncestorNode horse={horse} relation={relation} isParent />
        </Column>
        <View style={styles.forkStem} />
        <View style={styles.forkArea}>
          <View style={styles.fork} />
        </View>
        <Column isFlexible gap="sm">
          <AncestorNode horse={horse} relation={`${relation}Sire`} />
          <AncestorNode horse={horse} relation={`${relation}Dam`} />
        </Column>
      </Row>
    </Row>
  );
}

export function PedigreeTab({ horse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = hasPermission(horse, 'edit');
  return (
    <>
      <View>
        <Card variant="inverse">
          <Row gap="md">
            <HorseAvatar horse={horse} />
            <Column isFlexible>
              <AppText variant="subheading" color="onFill">
                {horse.name}
              </AppText>
              {horse.birthYear ? (
                <AppText variant="secondary" color="onFillSecondary">
                  {t('horses.born', { year: horse.birthYear })}
                </AppText>
              ) : null}
            </Column>
          </Row>
        </Card>
        <ParentBranch horse={horse} relation="sire" />
        <ParentBranch horse={horse} relation="dam" />
      </View>
      {canEdit ? (
        <Button
          variant="secondary"
          size="small"
          icon={pencilIcon}
          label={t('horses.pedigree.edit')}
          onPress={() => navigation.navigate('HorseForm', { horseId: horse.id, part: 'pedigree' })}
        />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => {
  const line = {
    position: 'absolute',
    left: 0,
    right: 0,
    borderLeftWidth: LINE_WIDTH,
    borderColor: colors.sectionTitle,
  };
  const elbow = { ...line, borderBottomWidth: LINE_WIDTH, borderBottomLeftRadius: 8 };
  return {
    node: {
      minHeight: 76,
      justifyContent: 'center',
      gap: 2,
      padding: 10,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      backgroundColor: colors.surface,
    },
    parent: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
    unknown: {
      borderStyle: 'dashed',
      borderColor: colors.sectionTitle,
      backgroundColor: colors.background,
    },
    generations: { paddingVertical: 10 },
    trunkArea: { width: spacing.md, marginLeft: spacing.xl },
    trunk: { ...line, top: 0, bottom: 0 },
    trunkElbow: { ...elbow, top: 0, bottom: '50%' },
    forkStem: { width: spacing.sm, height: LINE_WIDTH, backgroundColor: colors.sectionTitle },
    forkArea: { width: 10, alignSelf: 'stretch' },
    fork: {
      ...elbow,
      top: '25%',
      bottom: '25%',
      borderTopWidth: LINE_WIDTH,
      borderTopLeftRadius: 8,
    },
  };
});
