import type { ReactElement } from 'react';

import { ITEM_KINDS, type ItemKind } from '../../domain/records';
import { KIND_LABELS } from '../../domain/wording';
import { SegmentedControl } from '../forms/SegmentedControl';

const OPTIONS = ITEM_KINDS.map((kind) => ({ value: kind, label: KIND_LABELS[kind] }));

interface KindFieldProps {
  value: ItemKind;
  onChange: (kind: ItemKind) => void;
}

export function KindField(props: KindFieldProps): ReactElement {
  return <SegmentedControl label="Kind" options={OPTIONS} {...props} />;
}
