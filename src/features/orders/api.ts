import { api, createCursorQueryOptions, type Cursor, type OrderPage } from '@/api';

const PREVIEW_CACHE_SECONDS = 30;

export const orderApi = api
  .enhanceEndpoints({
    endpoints: {
      checkAddress: { invalidatesTags: [] },
      createOrder: { invalidatesTags: ['orders', 'shipping', 'vehicles'] },
      correctOrderAddress: { invalidatesTags: ['orders', 'shipping'] },
      // Artwork is large, and holds the vehicle's code, which regenerating replaces.
      getOrderOptions: { keepUnusedDataFor: 0 },
      // The form must start from the address that is the last one now.
      getShippingOptions: { keepUnusedDataFor: 0 },
      previewLabel: { keepUnusedDataFor: PREVIEW_CACHE_SECONDS, providesTags: [] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listOrderPages: build.infiniteQuery<OrderPage, void, Cursor>({
        ...createCursorQueryOptions('/orders'),
        providesTags: ['orders'],
      }),
    }),
  });
