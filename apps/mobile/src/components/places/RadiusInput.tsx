import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../domain/places';
import { createThemedStyles, radii, sizes } from '../../theme';
import { GradientSurface } from '../common/GradientSurface';
import { Icon } from '../common/Icon';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { ChipGroup } from '../forms/ChipGroup';
import { Stepper } from '../forms/Stepper';

const STEP_M = 50;
const DIAGRAM_SIZE = 132;
const PIN_SIZE = 36;

const PRESET_OPTIONS = [MIN_RADIUS_M, 150, 300, 500, MAX_RADIUS_M].map((radiusM) => ({
  value: radiusM,
  label: String(radiusM),
  accessibilityLabel: `${radiusM} metres`,
}));

interface RadiusInputProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusInput({ radiusM, onChange }: RadiusInputProps): ReactElement {
  const styles = useStyles();
  const areaSize = PIN_SIZE + (DIAGRAM_SIZE - PIN_SIZE) * Math.sqrt(radiusM / MAX_RADIUS_M);
  return (
    <Section
      title="Radius"
      action={
        <Text aria-live="polite" variant="rowTitle">
          {radiusM} m
        </Text>
      }
    >
      <Stepper
        valueText={`${radiusM} metres`}
        decreaseLabel="Smaller radius"
        increaseLabel="Larger radius"
        canDecrease={radiusM > MIN_RADIUS_M}
        canIncrease={radiusM < MAX_RADIUS_M}
        onStep={(direction) =>
          onChange(Math.min(MAX_RADIUS_M, Math.max(MIN_RADIUS_M, radiusM + direction * STEP_M)))
        }
      >
        <View style={[styles.circle, styles.limit]}>
          <View style={[styles.circle, styles.area, { width: areaSize, height: areaSize }]}>
            <GradientSurface style={[styles.circle, styles.pin]}>
              <Icon source={MapPin} color="onGradient" />
            </GradientSurface>
          </View>
        </View>
      </Stepper>
      <ChipGroup
        isJustified
        label="Radius"
        options={PRESET_OPTIONS}
        value={radiusM}
        onChange={onChange}
      />
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  limit: {
    width: DIAGRAM_SIZE,
    height: DIAGRAM_SIZE,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
  area: {
    borderWidth: sizes.borderStrong,
    borderColor: colors.primary,
    backgroundColor: colors.linkTint,
  },
  pin: { width: PIN_SIZE, height: PIN_SIZE },
}));
