import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Language, OrderOptions, ShippingOptions } from '@/api';
import {
  Button,
  haptics,
  Panel,
  Row,
  Screen,
  Sheet,
  useBackHandler,
  useDiscardGuard,
} from '@/components';
import { useVehicle } from '@/features/vehicles';
import { useTranslation } from '@/locales';

import { BackgroundPicker } from './BackgroundPicker';
import { LabelFields } from './LabelFields';
import { TemplatePicker } from './TemplatePicker';
import { useLabelPreview } from './useLabelPreview';
import { useOrderForm } from './useOrderForm';
import { AddressFields } from '../address/AddressFields';
import { StickerPreview } from '../artwork/StickerPreview';
import { SubmitErrorBanner } from '../SubmitErrorBanner';

/** A shorter window has no room for both a fixed preview and the keyboard. */
const MIN_HEIGHT_FOR_FIXED_PREVIEW = 830;
const REVIEW_PREVIEW_HEIGHT = 200;

interface OrderFormProps {
  vehicleId: string;
  options: OrderOptions;
  shippingOptions: ShippingOptions;
  language: Language;
  onLanguageChange: (language: Language) => void;
}

export function OrderForm(props: OrderFormProps): ReactElement {
  const { vehicleId, options, shippingOptions, language } = props;
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const nickname = useVehicle(vehicleId).data?.nickname;
  const form = useOrderForm(props);
  const { formik, reviewedAddress } = form;
  const label = useLabelPreview(formik, language, options.maxLabelLength);
  const guard = useDiscardGuard(formik.dirty);
  const isDesigning = form.step === 'design';

  useBackHandler(!isDesigning, form.returnToDesign);

  async function confirmOrder(): Promise<void> {
    const order = await form.placeOrder();
    if (!order) return;
    haptics.success();
    guard.allowExit();
    router.replace({ pathname: `/orders/${order.id}`, params: { placed: 'true' } });
  }

  const { template, background } = formik.values;
  const sticker = {
    artwork: options.artworks.find((artwork) => artwork.template === template)!,
    palette: options.palettes.find((palette) => palette.background === background)!,
    labelLayer: label.layers?.[template],
    label: formik.values.label || options.defaultLabel,
  };
  const preview = isDesigning && <StickerPreview {...sticker} />;
  const isPreviewFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_PREVIEW;

  return (
    <FormikProvider value={formik}>
      <Screen
        key={form.step}
        title={t(isDesigning ? 'orders.design.title' : 'orders.address.title')}
        subtitle={nickname}
        back={isDesigning || form.returnToDesign}
        toolbar={isPreviewFixed && preview}
        footer={
          <>
            {!reviewedAddress && <SubmitErrorBanner error={form.submitError} />}
            <Button
              label={t(isDesigning ? 'common.continue' : 'orders.review.title')}
              loading={formik.isSubmitting}
              disabled={isDesigning && label.isRefused}
              onPress={formik.submitForm}
            />
          </>
        }
      >
        {!isPreviewFixed && preview}
        {isDesigning ? (
          <>
            <TemplatePicker
              artworks={options.artworks}
              palette={sticker.palette}
              labelLayers={label.layers}
            />
            <BackgroundPicker palettes={options.palettes} />
            <LabelFields {...props} />
          </>
        ) : (
          <AddressFields options={shippingOptions} />
        )}
      </Screen>
      <Sheet
        visible={reviewedAddress !== undefined}
        title={t('orders.review.title')}
        onClose={form.closeReview}
      >
        <StickerPreview {...sticker} height={REVIEW_PREVIEW_HEIGHT} />
        <Panel>
          <Row
            icon="map-marker-outline"
            label={t('orders.address.title')}
            description={reviewedAddress}
          />
          <Row
            icon="star-circle-outline"
            label={t('orders.review.included')}
            description={t('orders.review.remaining', { count: options.allowance.remainingCount })}
          />
        </Panel>
        <SubmitErrorBanner error={form.submitError} />
        <Button label={t('orders.review.submit')} loading={form.isPlacing} onPress={confirmOrder} />
      </Sheet>
      {guard.dialog}
    </FormikProvider>
  );
}
