import { HEIGHT_RANGE_CM, type Viewer } from '@/domain/sight/viewer';
import { SliderField } from '@/ui/slider-field';
import { useTranslation } from 'react-i18next';

type Heights = Pick<Viewer, 'selfHeightCm' | 'frontHeightCm'>;

export function HeightFields({
  heights,
  onChange,
}: {
  heights: Heights;
  onChange: (change: Partial<Heights>) => void;
}) {
  const { t } = useTranslation();
  return (['selfHeight', 'frontHeight'] as const).map((name) => (
    <SliderField
      key={name}
      label={t(name)}
      unit="cm"
      range={HEIGHT_RANGE_CM}
      value={heights[`${name}Cm`]}
      onChange={(heightCm) => onChange({ [`${name}Cm`]: heightCm })}
    />
  ));
}
