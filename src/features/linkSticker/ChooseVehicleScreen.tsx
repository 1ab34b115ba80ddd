import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import {
  Button,
  CheckRow,
  haptics,
  IconDisc,
  LinkRow,
  ListScreen,
  Panel,
  PanelSlice,
  SearchField,
  Text,
} from '@/components';
import { formatShortCode, useVehicleList, VehicleDisc } from '@/features/vehicles';
import { useTranslation } from '@/locales';

import { RefusalBanner } from './RefusalBanner';
import { StickerCard } from './StickerCard';
import { useStickerLink } from './useStickerLink';

type RouteParams = { stickerCode: string; shortCode: string; vehicleId?: string };

export function ChooseVehicleScreen(): ReactElement {
  const { t } = useTranslation();
  const { stickerCode, shortCode = '', vehicleId } = useLocalSearchParams<RouteParams>();
  const { linkSticker, showLinkedVehicle } = useStickerLink();
  const [search, setSearch] = useState('');
  const [chosenId, setChosenId] = useState(vehicleId);
  const [isLinking, setIsLinking] = useState(false);
  const [refusal, setRefusal] = useState<unknown>();
  const list = useVehicleList(search);
  const vehicles = list.vehicles.filter((vehicle) => vehicle.canManage);
  const selectedId = chosenId ?? (vehicles.length === 1 ? vehicles[0].id : undefined);

  async function linkToSelectedVehicle(): Promise<void> {
    setIsLinking(true);
    setRefusal(undefined);
    try {
      showLinkedVehicle(await linkSticker({ vehicleId: selectedId }));
    } catch (error) {
      haptics.error();
      setRefusal(error);
      setIsLinking(false);
    }
  }

  return (
    <ListScreen
      title={t('linkSticker.choose.title')}
      toolbar={
        list.isSearchable && <SearchField label={t('vehicles.search.label')} onSearch={setSearch} />
      }
      query={list.query}
      data={vehicles}
      extraData={selectedId}
      keyExtractor={(vehicle) => vehicle.id}
      onEndReached={list.loadMore}
      isLoadingMore={list.isLoadingMore}
      listHeader={
        !search && (
          <>
            <StickerCard
              icon="check-circle"
              shortCode={formatShortCode(shortCode)}
              caption={t('linkSticker.choose.ready')}
            />
            <Panel>
              <LinkRow
                leading={<IconDisc icon="plus" size={40} />}
                label={t('linkSticker.choose.newVehicle')}
                onPress={() =>
                  router.push({ pathname: '/link-sticker/new-vehicle', params: { stickerCode } })
                }
              />
            </Panel>
          </>
        )
      }
      renderItem={({ item, index }) => (
        <PanelSlice isFirst={index === 0} isLast={index === vehicles.length - 1}>
          <CheckRow
            role="radio"
            label={item.nickname}
            description={item.plate ?? undefined}
            leading={<VehicleDisc colour={item.colour} />}
            checked={item.id === selectedId}
            onChange={() => setChosenId(item.id)}
          />
        </PanelSlice>
      )}
      empty={
        <Text color="textSecondary" align="center">
          {t(search ? 'common.field.noResults' : 'linkSticker.choose.noVehicles')}
        </Text>
      }
      footer={
        vehicles.length > 0 && (
          <>
            {refusal !== undefined && <RefusalBanner error={refusal} />}
            <Button
              label={t('linkSticker.choose.submit')}
              icon="link-variant"
              disabled={!selectedId}
              loading={isLinking}
              onPress={linkToSelectedVehicle}
            />
          </>
        )
      }
    />
  );
}
