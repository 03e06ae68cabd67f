import type { Viewer } from '@/domain/sight/viewer';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeightFields } from '../settings/height-fields';
import { PostureSwitch } from '../settings/posture-switch';

interface Props {
  viewer: Viewer;
  /** Called once, on closing: each change of viewer redraws every column's picture. */
  onDone: (viewer: Viewer) => void;
}

export function ViewerSheet({ viewer, onDone }: Props) {
  const { t } = useTranslation('compare');
  const [draft, setDraft] = useState(viewer);
  const change = (part: Partial<Viewer>) => setDraft({ ...draft, ...part });
  const done = () => onDone(draft);
  return (
    <Sheet
      title={t('viewerTitle')}
      onClose={done}
      footer={<Button variant="primary" label={t('done')} onPress={done} />}
    >
      <PostureSwitch value={draft.posture} onChange={(posture) => change({ posture })} />
      <HeightFields heights={draft} onChange={change} />
    </Sheet>
  );
}
