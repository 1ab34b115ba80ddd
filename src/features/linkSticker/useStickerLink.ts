import { router, useLocalSearchParams } from 'expo-router';

import { api, type StickerLink, useLinkStickerMutation, type Vehicle } from '@/api';
import { showToast } from '@/components';
import { useTranslation } from '@/locales';

api.enhanceEndpoints({ endpoints: { linkSticker: { invalidatesTags: ['stickers', 'vehicles'] } } });

interface StickerLinker {
  linkSticker(target: Omit<StickerLink, 'stickerCode'>): Promise<Vehicle>;
  /** Leaves the flow for the vehicle's QR detail. */
  showLinkedVehicle(vehicle: Vehicle): void;
}

/** Links the sticker that the route's `stickerCode` names. */
export function useStickerLink(): StickerLinker {
  const { t } = useTranslation();
  const { stickerCode } = useLocalSearchParams<{ stickerCode: string }>();
  const [linkSticker] = useLinkStickerMutation();
  return {
    linkSticker: async (target) =>
      (await linkSticker({ stickerLink: { stickerCode, ...target } }).unwrap()).vehicle,
    showLinkedVehicle({ id, nickname }) {
      showToast(t('linkSticker.linked', { nickname }));
      router.dismissTo('/');
      router.push(`/vehicles/${id}`);
    },
  };
}
