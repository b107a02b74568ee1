import type { ComponentType } from 'react';

import type { IconName } from '@/components/ui';
import type { ContentRecord } from '@/domain/content/contentTypes';

/** How the editor area presents one content type. Its schema in `domain/` does the validation. */
export interface ContentForm {
  icon: IconName;
  Fields: ComponentType;
  /** The values that a new item starts with. */
  createDefaults?(): Record<string, unknown>;
  /** Shown above the fields of a stored item. */
  Status?: ComponentType<{ item: ContentRecord }>;
  /** Shown for approval before the item is published. */
  Preview?: ComponentType<{ item: ContentRecord }>;
}
