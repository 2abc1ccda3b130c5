import shareIcon from '@iconify-icons/mdi/export-variant';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useToast } from '../../components/overlays/Toast';
import { Screen } from '../../components/Screen';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { formatSessionTitle } from '../../components/sessions/formatSessionTitle';
import { hasRoutePreview } from '../../components/sessions/RoutePreview';
import { useServices } from '../../runtime/contexts';
import { createThemedStyles } from '../../theme';
import { PICTURE_SIZE_PX } from './cardLayout';
import { CardPhotoPicker } from './CardPhotoPicker';
import { CardPreview } from './CardPreview';
import { MissingRouteBanner } from './MissingRouteBanner';
import { PhotoTemplate } from './PhotoTemplate';
import { RouteTemplate } from './RouteTemplate';

const TEMPLATES = ['route', 'photo'];

export function ShareCardEditor({ header, session, routeQuery }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareSheet, viewCapture } = useServices();
  const { showErrorToast } = useToast();
  const cardRef = useRef(null);
  const [selectedTemplate, setSelectedTemplate] = useState('route');
  const [selectedPhotoId, setSelectedPhotoId] = useState(null);
  const [loadedPhotoId, setLoadedPhotoId] = useState(null);
  const [isSharing, setIsSharing] = useState(false);

  const hasPublicRoute = routeQuery.data?.lines.length > 0;
  const template = hasPublicRoute ? selectedTemplate : 'photo';
  const photos = [...session.photos, session.horse?.photo].filter(Boolean);
  const photo = photos.find(({ id }) => id === selectedPhotoId) ?? photos[0];
  const isPhotoLoading = template === 'photo' && photo !== undefined && photo.id !== loadedPhotoId;

  async function handleShare() {
    setIsSharing(true);
    try {
      const uri = await viewCapture.captureView(cardRef, PICTURE_SIZE_PX);
      const fileName = `hovtakt-${session.localDate}.png`;
      await shareSheet.shareFile({ uri, mimeType: 'image/png', fileName });
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSharing(false);
    }
  }

  const footer = (
    <Button
      icon={shareIcon}
      label={t('shareCard.share')}
      isBusy={isSharing || isPhotoLoading}
      onPress={handleShare}
    />
  );

  return (
    <Screen layout="fill" header={header} footer={footer} contentStyle={styles.content}>
      <CardPreview
        label={t(`shareCard.previews.${template}`, { title: formatSessionTitle(t, session) })}
        cardRef={cardRef}
      >
        {template === 'route' ? (
          <RouteTemplate session={session} routeLines={routeQuery.data.lines} />
        ) : (
          <PhotoTemplate
            session={session}
            photo={photo}
            onPhotoLoadEnd={() => setLoadedPhotoId(photo.id)}
          />
        )}
      </CardPreview>
      {template === 'route' ? (
        <AppText variant="secondary" align="center">
          {t('shareCard.route.trimmed')}
        </AppText>
      ) : null}
      {template === 'photo' && photos.length > 1 ? (
        <CardPhotoPicker photos={photos} value={photo.id} onChange={setSelectedPhotoId} />
      ) : null}
      {hasPublicRoute ? (
        <SegmentedPicker
          label={t('shareCard.template')}
          options={TEMPLATES.map(value => ({ value, label: t(`shareCard.templates.${value}`) }))}
          value={template}
          onChange={setSelectedTemplate}
        />
      ) : null}
      {!hasPublicRoute && hasRoutePreview(session) ? (
        <MissingRouteBanner routeQuery={routeQuery} />
      ) : null}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
}));
