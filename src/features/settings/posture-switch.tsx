import { useTranslation } from 'react-i18next';
import type { Posture } from '@/domain/sight/viewer';
import { Segmented } from '@/ui/segmented';

const POSTURES = ['seated', 'standing'] as const;

export function PostureSwitch(props: { value: Posture; onChange: (posture: Posture) => void }) {
  const { t } = useTranslation();
  const options = POSTURES.map((value) => ({ value, label: t(`posture.${value}`) }));
  return <Segmented label={t('posture.label')} options={options} {...props} />;
}
