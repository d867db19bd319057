import { router } from 'expo-router';

export function openStockPicker(): void {
  router.navigate('/pick-stocks');
}
