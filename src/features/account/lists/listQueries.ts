import {
  api,
  type BlockPage,
  createCursorQueryOptions,
  type Cursor,
  type SignedInDevicePage,
} from '@/api';

export const { useListBlockPagesInfiniteQuery, useListSessionPagesInfiniteQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listBlockPages: build.infiniteQuery<BlockPage, void, Cursor>({
        ...createCursorQueryOptions('/blocks'),
        providesTags: ['blocks'],
      }),
      listSessionPages: build.infiniteQuery<SignedInDevicePage, void, Cursor>({
        ...createCursorQueryOptions('/account/sessions'),
        providesTags: ['sessions'],
      }),
    }),
  });
