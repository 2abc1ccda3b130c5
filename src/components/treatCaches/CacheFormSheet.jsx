import carrotIcon from '@iconify-icons/mdi/carrot';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../data/fieldLimits.json';
import { useCacheActions } from '../../data/treatCaches/hooks';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Field } from '../forms/Field';
import { FormTextField } from '../forms/FormTextField';
import { SaveButton } from '../forms/SaveButton';
import { useDiscardConfirmation } from '../forms/useDiscardGuard';
import { buildTextRules } from '../forms/validationRules';
import { BottomSheet } from '../overlays/BottomSheet';
import { useToast } from '../overlays/Toast';
import { SegmentedPicker } from '../SegmentedPicker';

const DEFAULT_RADIUS_M = 150;
const RADII_M = [50, DEFAULT_RADIUS_M, 300, 500];

function RadiusField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'radiusM' });
  const label = t('caches.form.radius');
  return (
    <Field label={label} hint={t('caches.form.radiusNote')}>
      <SegmentedPicker
        label={label}
        options={RADII_M.map(value => ({ value, label: `${value} ${t('common.units.m')}` }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

function CacheFormSheet({ title, subtitle, defaultValues, saveButton, onSave, onClose }) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { control, formState, handleSubmit } = useForm({ defaultValues });
  const isHintDirty = formState.dirtyFields.hint;

  async function handleClose() {
    if (!isHintDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  const handleSave = handleSubmit(values => onSave({ ...values, hint: values.hint.trim() }));

  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      footer={<SaveButton {...saveButton} onSave={handleSave} />}
      onClose={handleClose}
    >
      <FormTextField
        control={control}
        name="hint"
        rules={buildTextRules(t, fieldLimits.TreatCacheCreate.hint)}
        label={t('caches.hint')}
        placeholder={t('caches.form.hintPlaceholder')}
        multiline
      />
      {defaultValues.radiusM ? <RadiusField control={control} /> : null}
    </BottomSheet>
  );
}

/** Hides a cache at `point`. */
export function HideCacheSheet({ point, onClose, onHide = onClose }) {
  const { t } = useTranslation();
  const { hideCache } = useCacheActions();
  const { showToast } = useToast();
  const isOnline = useIsOnline();

  async function handleSave(values) {
    await hideCache({ point, ...values });
    showToast(t(isOnline ? 'caches.form.hidden' : 'caches.form.hiddenOffline'));
    onHide();
  }

  return (
    <CacheFormSheet
      title={t('caches.hideHere')}
      subtitle={t('caches.form.subtitle')}
      defaultValues={{ hint: '', radiusM: DEFAULT_RADIUS_M }}
      saveButton={{ label: t('caches.form.hide'), icon: carrotIcon, size: 'saddle' }}
      onSave={handleSave}
      onClose={onClose}
    />
  );
}

export function EditHintSheet({ cache, onClose }) {
  const { t } = useTranslation();
  const { updateHint } = useCacheActions();
  return (
    <CacheFormSheet
      title={t('caches.editHint')}
      defaultValues={{ hint: cache.hint }}
      saveButton={{ label: t('common.save') }}
      onSave={({ hint }) => updateHint(cache, hint).then(onClose)}
      onClose={onClose}
    />
  );
}
