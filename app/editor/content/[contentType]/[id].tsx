import { useLocalSearchParams } from 'expo-router';

import { StoredItemForm } from '@/components/editor/StoredItemForm';
import { NotFoundScreen } from '@/components/navigation';
import { itemKeySchema } from '@/domain/content/contract';

export default function EditItemScreen() {
  const { data: itemKey } = itemKeySchema.safeParse(useLocalSearchParams());
  return itemKey ? <StoredItemForm key={itemKey.id} {...itemKey} /> : <NotFoundScreen />;
}
