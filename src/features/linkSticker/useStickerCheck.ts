import { router, useLocalSearchParams } from 'expo-router';

import { api, useCheckStickerMutation } from '@/api';

api.enhanceEndpoints({ endpoints: { checkSticker: { invalidatesTags: [] } } });

/** Returns a function that goes on to the choice of vehicle, or rejects with the API's refusal. */
export function useStickerCheck(): (stickerCode: string) => Promise<void> {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const [checkSticker] = useCheckStickerMutation();
  return async (stickerCode) => {
    const { shortCode } = await checkSticker({ stickerLookup: { stickerCode } }).unwrap();
    router.push({
      pathname: '/link-sticker/vehicle',
      params: { stickerCode, shortCode, ...(vehicleId && { vehicleId }) },
    });
  };
}
