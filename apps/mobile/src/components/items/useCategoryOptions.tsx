import { useAppSelector } from '../../hooks/useStore';
import { selectCategories } from '../../store/selectors/records';
import { sizes } from '../../theme';
import { ColorDot } from '../common/ColorDot';
import type { SheetOption } from '../forms/OptionSheet';

/** The user's categories, as the options of an `OptionSheet`. */
export function useCategoryOptions(): SheetOption<string>[] {
  return useAppSelector(selectCategories).map(({ id, name, colorHex }) => ({
    value: id,
    label: name,
    leading: <ColorDot colorHex={colorHex} size={sizes.iconSmall} />,
  }));
}
