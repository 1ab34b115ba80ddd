import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "alerts",
  "account",
  "account_deletion",
  "account_data",
  "analytics",
  "auth",
  "billing",
  "blocks",
  "devices",
  "gift",
  "fleet",
  "health",
  "memberships",
  "page_themes",
  "orders",
  "preferences",
  "sessions",
  "quick_replies",
  "recipients",
  "shipping",
  "stickers",
  "plans",
  "vehicles",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
        query: (queryArg) => ({
          url: `/alerts`,
          params: {
            vehicleId: queryArg.vehicleId,
            status: queryArg.status,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["alerts"],
      }),
      getUnreadCount: build.query<
        GetUnreadCountApiResponse,
        GetUnreadCountApiArg
      >({
        query: () => ({ url: `/alerts/unread-count` }),
        providesTags: ["alerts"],
      }),
      sendTestAlert: build.mutation<
        SendTestAlertApiResponse,
        SendTestAlertApiArg
      >({
        query: (queryArg) => ({
          url: `/alerts/test`,
          method: "POST",
          body: queryArg.testAlertRequest,
        }),
        invalidatesTags: ["alerts"],
      }),
      getAlert: build.query<GetAlertApiResponse, GetAlertApiArg>({
        query: (queryArg) => ({
          url: `/alerts/${encodeURIComponent(String(queryArg.alertId))}`,
        }),
        providesTags: ["alerts"],
      }),
      acknowledgeAlert: build.mutation<
        AcknowledgeAlertApiResponse,
        AcknowledgeAlertApiArg
      >({
        query: (queryArg) => ({
          url: `/alerts/${encodeURIComponent(String(queryArg.alertId))}/acknowledge`,
          method: "POST",
        }),
        invalidatesTags: ["alerts"],
      }),
      replyToAlert: build.mutation<ReplyToAlertApiResponse, ReplyToAlertApiArg>(
        {
          query: (queryArg) => ({
            url: `/alerts/${encodeURIComponent(String(queryArg.alertId))}/reply`,
            method: "POST",
            body: queryArg.replyRequest,
          }),
          invalidatesTags: ["alerts"],
        },
      ),
      resolveAlert: build.mutation<ResolveAlertApiResponse, ResolveAlertApiArg>(
        {
          query: (queryArg) => ({
            url: `/alerts/${encodeURIComponent(String(queryArg.alertId))}/resolve`,
            method: "POST",
          }),
          invalidatesTags: ["alerts"],
        },
      ),
      blockScanner: build.mutation<BlockScannerApiResponse, BlockScannerApiArg>(
        {
          query: (queryArg) => ({
            url: `/alerts/${encodeURIComponent(String(queryArg.alertId))}/block`,
            method: "POST",
          }),
          invalidatesTags: ["alerts"],
        },
      ),
      unblockScanner: build.mutation<
        UnblockScannerApiResponse,
        UnblockScannerApiArg
      >({
        query: (queryArg) => ({
          url: `/alerts/${encodeURIComponent(String(queryArg.alertId))}/unblock`,
          method: "POST",
        }),
        invalidatesTags: ["alerts"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ["account"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/account`, method: "DELETE" }),
        invalidatesTags: ["account_deletion"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/account`,
          method: "PATCH",
          body: queryArg.accountUpdate,
        }),
        invalidatesTags: ["account"],
      }),
      exportAccount: build.mutation<
        ExportAccountApiResponse,
        ExportAccountApiArg
      >({
        query: () => ({ url: `/account/export`, method: "POST" }),
        invalidatesTags: ["account_data"],
      }),
      getDeletionImpact: build.query<
        GetDeletionImpactApiResponse,
        GetDeletionImpactApiArg
      >({
        query: () => ({ url: `/account/deletion-impact` }),
        providesTags: ["account_data"],
      }),
      getAnalytics: build.query<GetAnalyticsApiResponse, GetAnalyticsApiArg>({
        query: (queryArg) => ({
          url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/analytics`,
        }),
        providesTags: ["analytics"],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({
          url: `/auth/signup`,
          method: "POST",
          body: queryArg.signUpRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/signin`,
          method: "POST",
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/signout`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      requestPasswordReset: build.mutation<
        RequestPasswordResetApiResponse,
        RequestPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset/request`,
          method: "POST",
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      resetPassword: build.mutation<
        ResetPasswordApiResponse,
        ResetPasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset`,
          method: "POST",
          body: queryArg.passwordReset,
        }),
        invalidatesTags: ["auth"],
      }),
      getBillingStatus: build.query<
        GetBillingStatusApiResponse,
        GetBillingStatusApiArg
      >({
        query: () => ({ url: `/billing` }),
        providesTags: ["billing"],
      }),
      verifyReceipt: build.mutation<
        VerifyReceiptApiResponse,
        VerifyReceiptApiArg
      >({
        query: (queryArg) => ({
          url: `/billing/verify`,
          method: "POST",
          body: queryArg.receiptVerification,
        }),
        invalidatesTags: ["billing"],
      }),
      listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
        query: (queryArg) => ({
          url: `/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["blocks"],
      }),
      deleteBlock: build.mutation<DeleteBlockApiResponse, DeleteBlockApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.blockId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["blocks"],
      }),
      registerDevice: build.mutation<
        RegisterDeviceApiResponse,
        RegisterDeviceApiArg
      >({
        query: (queryArg) => ({
          url: `/devices`,
          method: "POST",
          body: queryArg.deviceRegistration,
        }),
        invalidatesTags: ["devices"],
      }),
      removeDevice: build.mutation<RemoveDeviceApiResponse, RemoveDeviceApiArg>(
        {
          query: (queryArg) => ({
            url: `/devices/${encodeURIComponent(String(queryArg.deviceId))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["devices"],
        },
      ),
      getGift: build.query<GetGiftApiResponse, GetGiftApiArg>({
        query: () => ({ url: `/gift` }),
        providesTags: ["gift"],
      }),
      updateGift: build.mutation<UpdateGiftApiResponse, UpdateGiftApiArg>({
        query: (queryArg) => ({
          url: `/gift`,
          method: "PATCH",
          body: queryArg.giftUpdate,
        }),
        invalidatesTags: ["gift"],
      }),
      listFleets: build.query<ListFleetsApiResponse, ListFleetsApiArg>({
        query: () => ({ url: `/fleets` }),
        providesTags: ["fleet"],
      }),
      getFleet: build.query<GetFleetApiResponse, GetFleetApiArg>({
        query: (queryArg) => ({
          url: `/fleet`,
          params: {
            fleetId: queryArg.fleetId,
          },
        }),
        providesTags: ["fleet"],
      }),
      updateFleet: build.mutation<UpdateFleetApiResponse, UpdateFleetApiArg>({
        query: (queryArg) => ({
          url: `/fleet`,
          method: "PATCH",
          body: queryArg.fleetUpdate,
          params: {
            fleetId: queryArg.fleetId,
          },
        }),
        invalidatesTags: ["fleet"],
      }),
      getFleetSummary: build.query<
        GetFleetSummaryApiResponse,
        GetFleetSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/fleet/summary`,
          params: {
            fleetId: queryArg.fleetId,
          },
        }),
        providesTags: ["fleet"],
      }),
      listFleetAlerts: build.query<
        ListFleetAlertsApiResponse,
        ListFleetAlertsApiArg
      >({
        query: (queryArg) => ({
          url: `/fleet/alerts`,
          params: {
            status: queryArg.status,
            category: queryArg.category,
            vehicleId: queryArg.vehicleId,
            driverId: queryArg.driverId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            fleetId: queryArg.fleetId,
          },
        }),
        providesTags: ["fleet"],
      }),
      listFleetVehicles: build.query<
        ListFleetVehiclesApiResponse,
        ListFleetVehiclesApiArg
      >({
        query: (queryArg) => ({
          url: `/fleet/vehicles`,
          params: {
            search: queryArg.search,
            driverId: queryArg.driverId,
            unassigned: queryArg.unassigned,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            fleetId: queryArg.fleetId,
          },
        }),
        providesTags: ["fleet"],
      }),
      createFleetVehicle: build.mutation<
        CreateFleetVehicleApiResponse,
        CreateFleetVehicleApiArg
      >({
        query: (queryArg) => ({
          url: `/fleet/vehicles`,
          method: "POST",
          body: queryArg.vehicleCreate,
          params: {
            fleetId: queryArg.fleetId,
          },
        }),
        invalidatesTags: ["fleet"],
      }),
      assignDriver: build.mutation<AssignDriverApiResponse, AssignDriverApiArg>(
        {
          query: (queryArg) => ({
            url: `/fleet/assignments`,
            method: "PUT",
            body: queryArg.driverAssignment,
            params: {
              fleetId: queryArg.fleetId,
            },
          }),
          invalidatesTags: ["fleet"],
        },
      ),
      listFleetMembers: build.query<
        ListFleetMembersApiResponse,
        ListFleetMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/fleet/members`,
          params: {
            role: queryArg.role,
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            fleetId: queryArg.fleetId,
          },
        }),
        providesTags: ["fleet"],
      }),
      inviteFleetMember: build.mutation<
        InviteFleetMemberApiResponse,
        InviteFleetMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/fleet/members`,
          method: "POST",
          body: queryArg.fleetInvite,
          params: {
            fleetId: queryArg.fleetId,
          },
        }),
        invalidatesTags: ["fleet"],
      }),
      resendFleetInvite: build.mutation<
        ResendFleetInviteApiResponse,
        ResendFleetInviteApiArg
      >({
        query: (queryArg) => ({
          url: `/fleet/members/${encodeURIComponent(String(queryArg.memberId))}/resend`,
          method: "POST",
          params: {
            fleetId: queryArg.fleetId,
          },
        }),
        invalidatesTags: ["fleet"],
      }),
      removeFleetMember: build.mutation<
        RemoveFleetMemberApiResponse,
        RemoveFleetMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/fleet/members/${encodeURIComponent(String(queryArg.memberId))}`,
          method: "DELETE",
          params: {
            fleetId: queryArg.fleetId,
          },
        }),
        invalidatesTags: ["fleet"],
      }),
      importFleetVehicles: build.mutation<
        ImportFleetVehiclesApiResponse,
        ImportFleetVehiclesApiArg
      >({
        query: (queryArg) => ({
          url: `/fleet/vehicles/import`,
          method: "POST",
          body: queryArg.bodyImportFleetVehicles,
          params: {
            dryRun: queryArg.dryRun,
            fleetId: queryArg.fleetId,
          },
        }),
        invalidatesTags: ["fleet"],
      }),
      exportFleetVehicles: build.query<
        ExportFleetVehiclesApiResponse,
        ExportFleetVehiclesApiArg
      >({
        query: (queryArg) => ({
          url: `/fleet/vehicles/export`,
          params: {
            fleetId: queryArg.fleetId,
          },
        }),
        providesTags: ["fleet"],
      }),
      exportFleetAlerts: build.query<
        ExportFleetAlertsApiResponse,
        ExportFleetAlertsApiArg
      >({
        query: (queryArg) => ({
          url: `/fleet/alerts/export`,
          params: {
            dayCount: queryArg.dayCount,
            fleetId: queryArg.fleetId,
          },
        }),
        providesTags: ["fleet"],
      }),
      exportFleetCodes: build.mutation<
        ExportFleetCodesApiResponse,
        ExportFleetCodesApiArg
      >({
        query: (queryArg) => ({
          url: `/fleet/codes`,
          method: "POST",
          body: queryArg.codeSheetRequest,
          params: {
            fleetId: queryArg.fleetId,
          },
        }),
        invalidatesTags: ["fleet"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      listMemberships: build.query<
        ListMembershipsApiResponse,
        ListMembershipsApiArg
      >({
        query: () => ({ url: `/memberships` }),
        providesTags: ["memberships"],
      }),
      leaveMembership: build.mutation<
        LeaveMembershipApiResponse,
        LeaveMembershipApiArg
      >({
        query: (queryArg) => ({
          url: `/memberships/${encodeURIComponent(String(queryArg.membershipId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["memberships"],
      }),
      acceptInvite: build.mutation<AcceptInviteApiResponse, AcceptInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/invites/accept`,
            method: "POST",
            body: queryArg.inviteAcceptance,
          }),
          invalidatesTags: ["memberships"],
        },
      ),
      listPageThemes: build.query<
        ListPageThemesApiResponse,
        ListPageThemesApiArg
      >({
        query: (queryArg) => ({
          url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/page-themes`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ["page_themes"],
      }),
      getOrderOptions: build.query<
        GetOrderOptionsApiResponse,
        GetOrderOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/order-options`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ["orders"],
      }),
      previewLabel: build.query<PreviewLabelApiResponse, PreviewLabelApiArg>({
        query: (queryArg) => ({
          url: `/label-preview`,
          params: {
            label: queryArg.label,
            language: queryArg.language,
          },
        }),
        providesTags: ["orders"],
      }),
      createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          method: "POST",
          body: queryArg.orderCreate,
        }),
        invalidatesTags: ["orders"],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: (queryArg) => ({
          url: `/orders`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["orders"],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}`,
        }),
        providesTags: ["orders"],
      }),
      correctOrderAddress: build.mutation<
        CorrectOrderAddressApiResponse,
        CorrectOrderAddressApiArg
      >({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/address`,
          method: "PUT",
          body: queryArg.address,
        }),
        invalidatesTags: ["orders"],
      }),
      cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
        query: (queryArg) => ({
          url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["orders"],
      }),
      getPreferences: build.query<
        GetPreferencesApiResponse,
        GetPreferencesApiArg
      >({
        query: () => ({ url: `/preferences` }),
        providesTags: ["preferences"],
      }),
      updatePreferences: build.mutation<
        UpdatePreferencesApiResponse,
        UpdatePreferencesApiArg
      >({
        query: (queryArg) => ({
          url: `/preferences`,
          method: "PATCH",
          body: queryArg.preferencesUpdate,
        }),
        invalidatesTags: ["preferences"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/account/password`,
          method: "PUT",
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ["sessions"],
      }),
      changeEmail: build.mutation<ChangeEmailApiResponse, ChangeEmailApiArg>({
        query: (queryArg) => ({
          url: `/account/email`,
          method: "PUT",
          body: queryArg.emailChange,
        }),
        invalidatesTags: ["account"],
      }),
      requestEmailConfirmation: build.mutation<
        RequestEmailConfirmationApiResponse,
        RequestEmailConfirmationApiArg
      >({
        query: () => ({
          url: `/account/email/confirmation/request`,
          method: "POST",
        }),
        invalidatesTags: ["account"],
      }),
      confirmEmail: build.mutation<ConfirmEmailApiResponse, ConfirmEmailApiArg>(
        {
          query: (queryArg) => ({
            url: `/account/email/confirmation`,
            method: "POST",
            body: queryArg.emailConfirmation,
          }),
          invalidatesTags: ["account"],
        },
      ),
      listSessions: build.query<ListSessionsApiResponse, ListSessionsApiArg>({
        query: (queryArg) => ({
          url: `/account/sessions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["sessions"],
      }),
      revokeOtherSessions: build.mutation<
        RevokeOtherSessionsApiResponse,
        RevokeOtherSessionsApiArg
      >({
        query: () => ({ url: `/account/sessions`, method: "DELETE" }),
        invalidatesTags: ["sessions"],
      }),
      revokeSession: build.mutation<
        RevokeSessionApiResponse,
        RevokeSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/account/sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["sessions"],
      }),
      listQuickReplies: build.query<
        ListQuickRepliesApiResponse,
        ListQuickRepliesApiArg
      >({
        query: () => ({ url: `/quick-replies` }),
        providesTags: ["quick_replies"],
      }),
      createQuickReply: build.mutation<
        CreateQuickReplyApiResponse,
        CreateQuickReplyApiArg
      >({
        query: (queryArg) => ({
          url: `/quick-replies`,
          method: "POST",
          body: queryArg.quickReplyInput,
        }),
        invalidatesTags: ["quick_replies"],
      }),
      updateQuickReply: build.mutation<
        UpdateQuickReplyApiResponse,
        UpdateQuickReplyApiArg
      >({
        query: (queryArg) => ({
          url: `/quick-replies/${encodeURIComponent(String(queryArg.replyId))}`,
          method: "PATCH",
          body: queryArg.quickReplyInput,
        }),
        invalidatesTags: ["quick_replies"],
      }),
      deleteQuickReply: build.mutation<
        DeleteQuickReplyApiResponse,
        DeleteQuickReplyApiArg
      >({
        query: (queryArg) => ({
          url: `/quick-replies/${encodeURIComponent(String(queryArg.replyId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["quick_replies"],
      }),
      reorderQuickReplies: build.mutation<
        ReorderQuickRepliesApiResponse,
        ReorderQuickRepliesApiArg
      >({
        query: (queryArg) => ({
          url: `/quick-reply-order`,
          method: "PUT",
          body: queryArg.quickReplyOrder,
        }),
        invalidatesTags: ["quick_replies"],
      }),
      listRecipients: build.query<
        ListRecipientsApiResponse,
        ListRecipientsApiArg
      >({
        query: () => ({ url: `/recipients` }),
        providesTags: ["recipients"],
      }),
      inviteRecipient: build.mutation<
        InviteRecipientApiResponse,
        InviteRecipientApiArg
      >({
        query: (queryArg) => ({
          url: `/recipients`,
          method: "POST",
          body: queryArg.recipientCreate,
        }),
        invalidatesTags: ["recipients"],
      }),
      updateRecipient: build.mutation<
        UpdateRecipientApiResponse,
        UpdateRecipientApiArg
      >({
        query: (queryArg) => ({
          url: `/recipients/${encodeURIComponent(String(queryArg.recipientId))}`,
          method: "PATCH",
          body: queryArg.recipientUpdate,
        }),
        invalidatesTags: ["recipients"],
      }),
      removeRecipient: build.mutation<
        RemoveRecipientApiResponse,
        RemoveRecipientApiArg
      >({
        query: (queryArg) => ({
          url: `/recipients/${encodeURIComponent(String(queryArg.recipientId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["recipients"],
      }),
      resendRecipientInvite: build.mutation<
        ResendRecipientInviteApiResponse,
        ResendRecipientInviteApiArg
      >({
        query: (queryArg) => ({
          url: `/recipients/${encodeURIComponent(String(queryArg.recipientId))}/resend`,
          method: "POST",
        }),
        invalidatesTags: ["recipients"],
      }),
      getShippingOptions: build.query<
        GetShippingOptionsApiResponse,
        GetShippingOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/shipping-options`,
          params: {
            language: queryArg.language,
          },
        }),
        providesTags: ["shipping"],
      }),
      checkAddress: build.mutation<CheckAddressApiResponse, CheckAddressApiArg>(
        {
          query: (queryArg) => ({
            url: `/addresses/check`,
            method: "POST",
            body: queryArg.address,
          }),
          invalidatesTags: ["shipping"],
        },
      ),
      checkSticker: build.mutation<CheckStickerApiResponse, CheckStickerApiArg>(
        {
          query: (queryArg) => ({
            url: `/stickers/check`,
            method: "POST",
            body: queryArg.stickerLookup,
          }),
          invalidatesTags: ["stickers"],
        },
      ),
      linkSticker: build.mutation<LinkStickerApiResponse, LinkStickerApiArg>({
        query: (queryArg) => ({
          url: `/stickers/link`,
          method: "POST",
          body: queryArg.stickerLink,
        }),
        invalidatesTags: ["stickers"],
      }),
      revokeSticker: build.mutation<
        RevokeStickerApiResponse,
        RevokeStickerApiArg
      >({
        query: (queryArg) => ({
          url: `/stickers/${encodeURIComponent(String(queryArg.stickerId))}/revoke`,
          method: "POST",
        }),
        invalidatesTags: ["stickers"],
      }),
      listStickers: build.query<ListStickersApiResponse, ListStickersApiArg>({
        query: (queryArg) => ({
          url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/stickers`,
        }),
        providesTags: ["stickers"],
      }),
      listPlans: build.query<ListPlansApiResponse, ListPlansApiArg>({
        query: () => ({ url: `/plans` }),
        providesTags: ["plans"],
      }),
      listVehicles: build.query<ListVehiclesApiResponse, ListVehiclesApiArg>({
        query: (queryArg) => ({
          url: `/vehicles`,
          params: {
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["vehicles"],
      }),
      createVehicle: build.mutation<
        CreateVehicleApiResponse,
        CreateVehicleApiArg
      >({
        query: (queryArg) => ({
          url: `/vehicles`,
          method: "POST",
          body: queryArg.vehicleCreate,
        }),
        invalidatesTags: ["vehicles"],
      }),
      chooseActiveVehicles: build.mutation<
        ChooseActiveVehiclesApiResponse,
        ChooseActiveVehiclesApiArg
      >({
        query: (queryArg) => ({
          url: `/active-vehicles`,
          method: "PUT",
          body: queryArg.activeVehicleChoice,
        }),
        invalidatesTags: ["vehicles"],
      }),
      getVehicle: build.query<GetVehicleApiResponse, GetVehicleApiArg>({
        query: (queryArg) => ({
          url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}`,
        }),
        providesTags: ["vehicles"],
      }),
      updateVehicle: build.mutation<
        UpdateVehicleApiResponse,
        UpdateVehicleApiArg
      >({
        query: (queryArg) => ({
          url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}`,
          method: "PATCH",
          body: queryArg.vehicleUpdate,
        }),
        invalidatesTags: ["vehicles"],
      }),
      deleteVehicle: build.mutation<
        DeleteVehicleApiResponse,
        DeleteVehicleApiArg
      >({
        query: (queryArg) => ({
          url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["vehicles"],
      }),
      getRegenerationImpact: build.query<
        GetRegenerationImpactApiResponse,
        GetRegenerationImpactApiArg
      >({
        query: (queryArg) => ({
          url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/regeneration-impact`,
        }),
        providesTags: ["vehicles"],
      }),
      regenerateCode: build.mutation<
        RegenerateCodeApiResponse,
        RegenerateCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/vehicles/${encodeURIComponent(String(queryArg.vehicleId))}/regenerate`,
          method: "POST",
        }),
        invalidatesTags: ["vehicles"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type ListAlertsApiResponse =
  /** status 200 Successful Response */ AlertPage;
export type ListAlertsApiArg = {
  vehicleId?: string | null;
  status?: AlertStatus | null;
  cursor?: string | null;
  limit?: number;
};
export type GetUnreadCountApiResponse =
  /** status 200 Successful Response */ UnreadCount;
export type GetUnreadCountApiArg = void;
export type SendTestAlertApiResponse =
  /** status 201 Successful Response */ AlertDetail;
export type SendTestAlertApiArg = {
  testAlertRequest: TestAlertRequest;
};
export type GetAlertApiResponse =
  /** status 200 Successful Response */ AlertDetail;
export type GetAlertApiArg = {
  alertId: string;
};
export type AcknowledgeAlertApiResponse =
  /** status 200 Successful Response */ AlertDetail;
export type AcknowledgeAlertApiArg = {
  alertId: string;
};
export type ReplyToAlertApiResponse =
  /** status 200 Successful Response */ AlertDetail;
export type ReplyToAlertApiArg = {
  alertId: string;
  replyRequest: ReplyRequest;
};
export type ResolveAlertApiResponse =
  /** status 200 Successful Response */ AlertDetail;
export type ResolveAlertApiArg = {
  alertId: string;
};
export type BlockScannerApiResponse =
  /** status 200 Successful Response */ AlertDetail;
export type BlockScannerApiArg = {
  alertId: string;
};
export type UnblockScannerApiResponse =
  /** status 200 Successful Response */ AlertDetail;
export type UnblockScannerApiArg = {
  alertId: string;
};
export type GetAccountApiResponse =
  /** status 200 Successful Response */ Account;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateAccountApiResponse =
  /** status 200 Successful Response */ Account;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type ExportAccountApiResponse =
  /** status 200 Successful Response */ AccountExport;
export type ExportAccountApiArg = void;
export type GetDeletionImpactApiResponse =
  /** status 200 Successful Response */ DeletionImpact;
export type GetDeletionImpactApiArg = void;
export type GetAnalyticsApiResponse =
  /** status 200 Successful Response */ Analytics;
export type GetAnalyticsApiArg = {
  vehicleId: string;
};
export type SignUpApiResponse =
  /** status 201 Successful Response */ SessionResponse;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type SignInApiResponse =
  /** status 200 Successful Response */ SessionResponse;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ResetPasswordApiResponse =
  /** status 200 Successful Response */ SessionResponse;
export type ResetPasswordApiArg = {
  passwordReset: PasswordReset;
};
export type GetBillingStatusApiResponse =
  /** status 200 Successful Response */ BillingStatus;
export type GetBillingStatusApiArg = void;
export type VerifyReceiptApiResponse =
  /** status 200 Successful Response */ BillingStatus;
export type VerifyReceiptApiArg = {
  receiptVerification: ReceiptVerification;
};
export type ListBlocksApiResponse =
  /** status 200 Successful Response */ BlockPage;
export type ListBlocksApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type DeleteBlockApiResponse = unknown;
export type DeleteBlockApiArg = {
  blockId: string;
};
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  deviceRegistration: DeviceRegistration;
};
export type RemoveDeviceApiResponse = unknown;
export type RemoveDeviceApiArg = {
  deviceId: string;
};
export type GetGiftApiResponse = /** status 200 Successful Response */ Gift;
export type GetGiftApiArg = void;
export type UpdateGiftApiResponse = /** status 200 Successful Response */ Gift;
export type UpdateGiftApiArg = {
  giftUpdate: GiftUpdate;
};
export type ListFleetsApiResponse =
  /** status 200 Successful Response */ FleetPage;
export type ListFleetsApiArg = void;
export type GetFleetApiResponse = /** status 200 Successful Response */ Fleet;
export type GetFleetApiArg = {
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
};
export type UpdateFleetApiResponse =
  /** status 200 Successful Response */ Fleet;
export type UpdateFleetApiArg = {
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
  fleetUpdate: FleetUpdate;
};
export type GetFleetSummaryApiResponse =
  /** status 200 Successful Response */ FleetSummary;
export type GetFleetSummaryApiArg = {
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
};
export type ListFleetAlertsApiResponse =
  /** status 200 Successful Response */ FleetAlertPage;
export type ListFleetAlertsApiArg = {
  status?: AlertStatus | "open" | null;
  category?: AlertCategory | null;
  vehicleId?: string | null;
  driverId?: string | null;
  cursor?: string | null;
  limit?: number;
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
};
export type ListFleetVehiclesApiResponse =
  /** status 200 Successful Response */ FleetVehiclePage;
export type ListFleetVehiclesApiArg = {
  search?: string;
  driverId?: string | null;
  unassigned?: boolean;
  cursor?: string | null;
  limit?: number;
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
};
export type CreateFleetVehicleApiResponse =
  /** status 201 Successful Response */ Vehicle;
export type CreateFleetVehicleApiArg = {
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
  vehicleCreate: VehicleCreate;
};
export type AssignDriverApiResponse = unknown;
export type AssignDriverApiArg = {
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
  driverAssignment: DriverAssignment;
};
export type ListFleetMembersApiResponse =
  /** status 200 Successful Response */ FleetMemberPage;
export type ListFleetMembersApiArg = {
  role?: MembershipRole | null;
  search?: string;
  cursor?: string | null;
  limit?: number;
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
};
export type InviteFleetMemberApiResponse =
  /** status 201 Successful Response */ FleetMember;
export type InviteFleetMemberApiArg = {
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
  fleetInvite: FleetInvite;
};
export type ResendFleetInviteApiResponse = unknown;
export type ResendFleetInviteApiArg = {
  memberId: string;
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
};
export type RemoveFleetMemberApiResponse = unknown;
export type RemoveFleetMemberApiArg = {
  memberId: string;
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
};
export type ImportFleetVehiclesApiResponse =
  /** status 200 Successful Response */ ImportReport;
export type ImportFleetVehiclesApiArg = {
  dryRun?: boolean;
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
  bodyImportFleetVehicles: BodyImportFleetVehicles;
};
export type ExportFleetVehiclesApiResponse =
  /** status 200 Successful Response */ string;
export type ExportFleetVehiclesApiArg = {
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
};
export type ExportFleetAlertsApiResponse =
  /** status 200 Successful Response */ string;
export type ExportFleetAlertsApiArg = {
  dayCount?: number | null;
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
};
export type ExportFleetCodesApiResponse =
  /** status 200 Successful Response */ Blob;
export type ExportFleetCodesApiArg = {
  /** By default, the first of `GET /fleets`. */
  fleetId?: string | null;
  codeSheetRequest: CodeSheetRequest;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type ListMembershipsApiResponse =
  /** status 200 Successful Response */ MembershipPage;
export type ListMembershipsApiArg = void;
export type LeaveMembershipApiResponse = unknown;
export type LeaveMembershipApiArg = {
  membershipId: string;
};
export type AcceptInviteApiResponse =
  /** status 200 Successful Response */ Membership;
export type AcceptInviteApiArg = {
  inviteAcceptance: InviteAcceptance;
};
export type ListPageThemesApiResponse =
  /** status 200 Successful Response */ PageThemePage;
export type ListPageThemesApiArg = {
  vehicleId: string;
  language?: Language;
};
export type GetOrderOptionsApiResponse =
  /** status 200 Successful Response */ OrderOptions;
export type GetOrderOptionsApiArg = {
  vehicleId: string;
  language?: Language;
};
export type PreviewLabelApiResponse =
  /** status 200 Successful Response */ LabelPreview;
export type PreviewLabelApiArg = {
  label?: string;
  language?: Language;
};
export type CreateOrderApiResponse =
  /** status 201 Successful Response */ Order;
export type CreateOrderApiArg = {
  orderCreate: OrderCreate;
};
export type ListOrdersApiResponse =
  /** status 200 Successful Response */ OrderPage;
export type ListOrdersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetOrderApiResponse = /** status 200 Successful Response */ Order;
export type GetOrderApiArg = {
  orderId: string;
};
export type CorrectOrderAddressApiResponse =
  /** status 200 Successful Response */ Order;
export type CorrectOrderAddressApiArg = {
  orderId: string;
  address: Address;
};
export type CancelOrderApiResponse =
  /** status 200 Successful Response */ Order;
export type CancelOrderApiArg = {
  orderId: string;
};
export type GetPreferencesApiResponse =
  /** status 200 Successful Response */ Preferences;
export type GetPreferencesApiArg = void;
export type UpdatePreferencesApiResponse =
  /** status 200 Successful Response */ Preferences;
export type UpdatePreferencesApiArg = {
  preferencesUpdate: PreferencesUpdate;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type ChangeEmailApiResponse =
  /** status 200 Successful Response */ Account;
export type ChangeEmailApiArg = {
  emailChange: EmailChange;
};
export type RequestEmailConfirmationApiResponse = unknown;
export type RequestEmailConfirmationApiArg = void;
export type ConfirmEmailApiResponse =
  /** status 200 Successful Response */ Account;
export type ConfirmEmailApiArg = {
  emailConfirmation: EmailConfirmation;
};
export type ListSessionsApiResponse =
  /** status 200 Successful Response */ SignedInDevicePage;
export type ListSessionsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type RevokeOtherSessionsApiResponse = unknown;
export type RevokeOtherSessionsApiArg = void;
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = {
  sessionId: string;
};
export type ListQuickRepliesApiResponse =
  /** status 200 Successful Response */ QuickReplyPage;
export type ListQuickRepliesApiArg = void;
export type CreateQuickReplyApiResponse =
  /** status 201 Successful Response */ QuickReply;
export type CreateQuickReplyApiArg = {
  quickReplyInput: QuickReplyInput;
};
export type UpdateQuickReplyApiResponse =
  /** status 200 Successful Response */ QuickReply;
export type UpdateQuickReplyApiArg = {
  replyId: string;
  quickReplyInput: QuickReplyInput;
};
export type DeleteQuickReplyApiResponse = unknown;
export type DeleteQuickReplyApiArg = {
  replyId: string;
};
export type ReorderQuickRepliesApiResponse = unknown;
export type ReorderQuickRepliesApiArg = {
  quickReplyOrder: QuickReplyOrder;
};
export type ListRecipientsApiResponse =
  /** status 200 Successful Response */ RecipientPage;
export type ListRecipientsApiArg = void;
export type InviteRecipientApiResponse =
  /** status 201 Successful Response */ Recipient;
export type InviteRecipientApiArg = {
  recipientCreate: RecipientCreate;
};
export type UpdateRecipientApiResponse =
  /** status 200 Successful Response */ Recipient;
export type UpdateRecipientApiArg = {
  recipientId: string;
  recipientUpdate: RecipientUpdate;
};
export type RemoveRecipientApiResponse = unknown;
export type RemoveRecipientApiArg = {
  recipientId: string;
};
export type ResendRecipientInviteApiResponse =
  /** status 200 Successful Response */ Recipient;
export type ResendRecipientInviteApiArg = {
  recipientId: string;
};
export type GetShippingOptionsApiResponse =
  /** status 200 Successful Response */ ShippingOptions;
export type GetShippingOptionsApiArg = {
  language?: Language;
};
export type CheckAddressApiResponse =
  /** status 200 Successful Response */ CheckedAddress;
export type CheckAddressApiArg = {
  address: Address;
};
export type CheckStickerApiResponse =
  /** status 200 Successful Response */ UnlinkedSticker;
export type CheckStickerApiArg = {
  stickerLookup: StickerLookup;
};
export type LinkStickerApiResponse =
  /** status 200 Successful Response */ LinkResult;
export type LinkStickerApiArg = {
  stickerLink: StickerLink;
};
export type RevokeStickerApiResponse = unknown;
export type RevokeStickerApiArg = {
  stickerId: string;
};
export type ListStickersApiResponse =
  /** status 200 Successful Response */ StickerPage;
export type ListStickersApiArg = {
  vehicleId: string;
};
export type ListPlansApiResponse =
  /** status 200 Successful Response */ PlanPage;
export type ListPlansApiArg = void;
export type ListVehiclesApiResponse =
  /** status 200 Successful Response */ VehiclePage;
export type ListVehiclesApiArg = {
  search?: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateVehicleApiResponse =
  /** status 201 Successful Response */ Vehicle;
export type CreateVehicleApiArg = {
  vehicleCreate: VehicleCreate;
};
export type ChooseActiveVehiclesApiResponse = unknown;
export type ChooseActiveVehiclesApiArg = {
  activeVehicleChoice: ActiveVehicleChoice;
};
export type GetVehicleApiResponse =
  /** status 200 Successful Response */ Vehicle;
export type GetVehicleApiArg = {
  vehicleId: string;
};
export type UpdateVehicleApiResponse =
  /** status 200 Successful Response */ Vehicle;
export type UpdateVehicleApiArg = {
  vehicleId: string;
  vehicleUpdate: VehicleUpdate;
};
export type DeleteVehicleApiResponse = unknown;
export type DeleteVehicleApiArg = {
  vehicleId: string;
};
export type GetRegenerationImpactApiResponse =
  /** status 200 Successful Response */ RegenerationImpact;
export type GetRegenerationImpactApiArg = {
  vehicleId: string;
};
export type RegenerateCodeApiResponse =
  /** status 200 Successful Response */ Vehicle;
export type RegenerateCodeApiArg = {
  vehicleId: string;
};
export type AlertCategory =
  | "headlights_on"
  | "window_open"
  | "door_open"
  | "bad_parking"
  | "flat_tyre"
  | "vehicle_damage"
  | "alarm_sounding"
  | "emergency";
export type AlertStatus = "new" | "acknowledged" | "resolved" | "expired";
export type ReplyPreset =
  "on_my_way" | "five_minutes" | "thank_you" | "already_know";
export type Alert = {
  id: string;
  vehicleId: string;
  vehicleNickname: string;
  category: AlertCategory;
  status: AlertStatus;
  createdAt: string;
  scannedAt: string | null;
  repeatedFlag: boolean;
  isTest: boolean;
  reminderCount: number;
  nextReminderAt: string | null;
  autoReplied: boolean;
  autoReplyText: string | null;
  replyPreset: ReplyPreset | null;
  /** A preset is given in the account's language. */
  replyText: string | null;
  acknowledgedAt: string | null;
  repliedAt: string | null;
  resolvedAt: string | null;
};
export type AlertPage = {
  items: Alert[];
  nextCursor: string | null;
};
export type ErrorCode =
  | "bad_request"
  | "unauthenticated"
  | "invalid_credentials"
  | "password_incorrect"
  | "feature_locked"
  | "vehicle_limit_reached"
  | "recipient_limit_reached"
  | "quick_reply_limit_reached"
  | "role_forbidden"
  | "sticker_limit_reached"
  | "not_found"
  | "sticker_not_found"
  | "method_not_allowed"
  | "email_taken"
  | "quick_reply_duplicate"
  | "vehicle_paused"
  | "test_alert_not_blockable"
  | "already_invited"
  | "already_member"
  | "invite_already_accepted"
  | "subscription_in_use"
  | "sticker_taken"
  | "sticker_already_yours"
  | "sticker_revoked"
  | "shipment_locked"
  | "body_too_large"
  | "import_too_large"
  | "validation_failed"
  | "code_invalid"
  | "public_text_has_email"
  | "public_text_has_phone"
  | "public_text_has_name"
  | "name_in_public_text"
  | "quiet_hours_invalid"
  | "emergency_not_mutable"
  | "category_muted"
  | "invite_to_self"
  | "invite_code_invalid"
  | "invite_expired"
  | "receipt_invalid"
  | "sticker_code_invalid"
  | "label_unprintable"
  | "address_invalid"
  | "import_too_many_rows"
  | "import_not_utf8"
  | "import_no_nickname_column"
  | "import_duplicate_column"
  | "import_malformed_row"
  | "import_no_rows"
  | "import_has_problems"
  | "code_count_out_of_range"
  | "rate_limited"
  | "internal_error"
  | "service_unavailable"
  | "store_unavailable";
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  details: {
    [key: string]: unknown;
  };
};
export type UnreadCount = {
  /** Alerts with status=new, counted up to 100. */
  count: number;
};
export type DeliveryState =
  "sent" | "sending" | "failed" | "quiet_hours" | "no_devices";
export type Delivery = {
  state: DeliveryState;
  deviceCount: number;
  sentAt: string | null;
};
export type Actor = {
  id: string;
  name: string;
};
export type AlertDetail = {
  id: string;
  vehicleId: string;
  vehicleNickname: string;
  category: AlertCategory;
  status: AlertStatus;
  createdAt: string;
  scannedAt: string | null;
  repeatedFlag: boolean;
  isTest: boolean;
  reminderCount: number;
  nextReminderAt: string | null;
  autoReplied: boolean;
  autoReplyText: string | null;
  replyPreset: ReplyPreset | null;
  /** A preset is given in the account's language. */
  replyText: string | null;
  acknowledgedAt: string | null;
  repliedAt: string | null;
  resolvedAt: string | null;
  delivery: Delivery;
  maxReminderCount: number;
  acknowledgedBy: Actor | null;
  repliedBy: Actor | null;
  resolvedBy: Actor | null;
  canBlock: boolean;
  isBlocked: boolean;
  serverTime: string;
};
export type TestAlertRequest = {
  vehicleId: string;
  emergency?: boolean;
};
export type ReplyRequest = {
  preset?: ReplyPreset | null;
  quickReplyId?: string | null;
};
export type Language = "en" | "es" | "de" | "fr";
export type Tier = "free" | "premium" | "ultimate" | "business";
export type Entitlements = {
  vehicleLimit: number | null;
  stickerOrders: boolean;
  autoReply: boolean;
  quietHours: boolean;
  scentGift: boolean;
  customReplies: boolean;
  categoryFilter: boolean;
  emergencyNote: boolean;
  recipients: boolean;
  analytics: boolean;
  pageThemes: boolean;
  fleet: boolean;
};
export type AccessRole = "owner" | "manager" | "recipient" | "driver";
export type Account = {
  id: string;
  name: string;
  email: string;
  emailConfirmed: boolean;
  language: Language;
  tipIndex: number;
  tier: Tier;
  tierRenewsAt: string | null;
  entitlements: Entitlements;
  vehicleChoicePending: boolean;
  /** The fleet in which the user has the strongest role. */
  fleetId: string | null;
  fleetRole: AccessRole | null;
  createdAt: string;
};
export type AccountUpdate = {
  name?: string | null;
  language?: Language | null;
  tipIndex?: number | null;
};
export type SubscriptionStatus =
  "pending" | "active" | "grace_period" | "on_hold" | "expired";
export type SubscriptionRecord = {
  billingProvider: string;
  tier: Tier;
  status: SubscriptionStatus;
  /** The end of the paid or grace period. */
  expiresAt: string | null;
  /** Null when automatic renewal is off. */
  renewalTier: Tier | null;
  transactionId: string | null;
  createdAt: string;
};
export type AutoReplyPreset =
  "will_check_soon" | "unavailable" | "back_shortly";
export type Preferences = {
  siren: boolean;
  reminders: boolean;
  mutedCategories: AlertCategory[];
  quietStart: string | null;
  quietEnd: string | null;
  quietDays: number[];
  autoReplyPreset: AutoReplyPreset | null;
  /** Replaces the preset if the tier includes it. */
  autoReplyText: string | null;
  timezone: string;
};
export type VehicleColour =
  | "blue"
  | "red"
  | "green"
  | "orange"
  | "purple"
  | "teal"
  | "black"
  | "grey"
  | "brown"
  | "white"
  | "silver"
  | "yellow";
export type ExportedVehicle = {
  id: string;
  nickname: string;
  plate: string | null;
  showPlate: boolean;
  colour: VehicleColour | null;
  emergencyNote: string | null;
  themeId: number;
  active: boolean;
  shortCodes: string[] | null;
  scanCount: number;
  createdAt: string;
  deletedAt: string | null;
};
export type Block = {
  id: string;
  vehicleNickname: string;
  category: AlertCategory;
  createdAt: string;
};
export type MembershipRole = "recipient" | "driver" | "manager";
export type MembershipStatus = "invited" | "active" | "removed";
export type ExportedMembership = {
  role: MembershipRole;
  email: string;
  status: MembershipStatus;
  vehicleIds: string[] | null;
  createdAt: string;
  acceptedAt: string | null;
};
export type ExportedSession = {
  deviceName: string | null;
  createdAt: string;
  lastUsedAt: string;
};
export type Address = {
  name: string;
  line1: string;
  line2?: string;
  city?: string;
  region?: string;
  postalCode?: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
};
export type ShipmentStatus = "paid" | "printing" | "shipped" | "cancelled";
export type CancellationReason =
  "customer" | "operator" | "refunded" | "vehicle_deleted" | "account_deleted";
export type StickerTemplate = "classic" | "street" | "badge" | "strip";
export type StickerBackground =
  | "orange"
  | "red"
  | "purple"
  | "blue"
  | "teal"
  | "green"
  | "yellow"
  | "white"
  | "black";
export type StickerDesign = {
  template: StickerTemplate;
  background: StickerBackground;
  language?: Language;
  /** Empty prints the language's default label. */
  label?: string;
};
export type ExportedOrder = {
  id: string;
  number: number;
  status: ShipmentStatus;
  createdAt: string;
  printingAt: string | null;
  shippedAt: string | null;
  cancelledAt: string | null;
  cancellationReason: CancellationReason | null;
  carrier: string | null;
  trackingNumber: string | null;
  address: Address | null;
  vehicleId: string;
  design: StickerDesign;
  paymentId: string | null;
};
export type ExportedShipment = {
  id: string;
  number: number;
  status: ShipmentStatus;
  createdAt: string;
  printingAt: string | null;
  shippedAt: string | null;
  cancelledAt: string | null;
  cancellationReason: CancellationReason | null;
  carrier: string | null;
  trackingNumber: string | null;
  address: Address | null;
};
export type FulfilmentExport = {
  lastAddress: Address | null;
  giftAddress: Address | null;
  giftOptedOut: boolean;
  orders: ExportedOrder[];
  gifts: ExportedShipment[];
};
export type AccountExport = {
  formatVersion: 1;
  exportedAt: string;
  account: Account;
  subscriptions: SubscriptionRecord[];
  preferences: Preferences;
  quickReplies: string[];
  fleetName: string | null;
  vehicles: ExportedVehicle[];
  alerts: Alert[];
  /** Older alerts past the export's limit. */
  omittedAlertCount: number;
  blocks: Block[];
  sentInvites: ExportedMembership[];
  acceptedInvites: ExportedMembership[];
  sessions: ExportedSession[];
  fulfilment: FulfilmentExport;
};
export type DeletionImpact = {
  vehicleCount: number;
  recipientCount: number;
  ownsFleet: boolean;
  /** Drivers and managers who lose access. */
  fleetMemberCount: number;
  /** The user is a recipient, driver or manager. */
  hasSharedAccess: boolean;
  unshippedOrderCount: number;
};
export type DayCount = {
  date: string;
  scanCount: number;
  alertCount: number;
};
export type CategoryCount = {
  category: AlertCategory;
  alertCount: number;
};
export type Analytics = {
  /** The owner's time zone, which defines the days. */
  timezone: string;
  scanCount: number;
  alertCount: number;
  /** Every day of the period, ending today. */
  days: DayCount[];
  /** Those with alerts, most frequent first. */
  categories: CategoryCount[];
};
export type SessionResponse = {
  token: string;
  user: Account;
};
export type SignUpRequest = {
  name: string;
  email: string;
  password: string;
  language?: Language;
  deviceName?: string | null;
};
export type SignInRequest = {
  email: string;
  password: string;
  deviceName?: string | null;
};
export type PasswordResetRequest = {
  email: string;
};
export type PasswordReset = {
  email: string;
  code: string;
  password: string;
  deviceName?: string | null;
};
export type Subscription = {
  billingProvider: string;
  tier: Tier;
  status: SubscriptionStatus;
  /** The end of the paid or grace period. */
  expiresAt: string | null;
  /** Null when automatic renewal is off. */
  renewalTier: Tier | null;
};
export type BillingStatus = {
  tier: Tier;
  tierRenewsAt: string | null;
  /** The subscription that grants the tier, else a pending or on-hold one. */
  subscription: Subscription | null;
};
export type ReceiptVerification = {
  billingProvider: string;
  receipt: string;
};
export type BlockPage = {
  items: Block[];
  nextCursor: string | null;
};
export type Platform = "ios" | "android";
export type DeviceRegistration = {
  deviceId: string;
  platform: Platform;
  pushToken: string;
  allowsCriticalAlerts?: boolean;
};
export type GiftStatus =
  "address_needed" | "scheduled" | "shipped" | "opted_out";
export type Shipment = {
  id: string;
  number: number;
  status: ShipmentStatus;
  createdAt: string;
  printingAt: string | null;
  shippedAt: string | null;
  cancelledAt: string | null;
  cancellationReason: CancellationReason | null;
  carrier: string | null;
  trackingNumber: string | null;
};
export type Gift = {
  status: GiftStatus;
  address: Address | null;
  formattedAddress: string;
  /** The latest 12, newest first. */
  shipments: Shipment[];
};
export type GiftUpdate = {
  address?: Address | null;
  optedOut?: boolean | null;
};
export type Fleet = {
  id: string;
  /** The owner's name until the fleet is named. */
  name: string;
  isNamed: boolean;
  ownerName: string;
  role: AccessRole;
  /** Null for the owner. */
  membershipId: string | null;
  /** When false, the owner still gets pushes for vehicles without a driver. */
  notifyAllAlerts: boolean;
  notifyUnansweredEmergencies: boolean;
};
export type FleetPage = {
  items: Fleet[];
  nextCursor: string | null;
};
export type FleetUpdate = {
  name?: string | null;
  notifyAllAlerts?: boolean | null;
  notifyUnansweredEmergencies?: boolean | null;
};
export type FleetSummary = {
  /** New or acknowledged, counted up to 1,000. */
  openAlertCount: number;
  openEmergencyCount: number;
  vehicleCount: number;
  unassignedVehicleCount: number;
  memberCount: number;
};
export type FleetAlert = {
  id: string;
  vehicleId: string;
  vehicleNickname: string;
  category: AlertCategory;
  status: AlertStatus;
  createdAt: string;
  scannedAt: string | null;
  repeatedFlag: boolean;
  isTest: boolean;
  reminderCount: number;
  nextReminderAt: string | null;
  autoReplied: boolean;
  autoReplyText: string | null;
  replyPreset: ReplyPreset | null;
  /** A preset is given in the account's language. */
  replyText: string | null;
  acknowledgedAt: string | null;
  repliedAt: string | null;
  resolvedAt: string | null;
  /** The present driver, if assigned at the time. */
  driverName: string | null;
  isOpenEmergency: boolean;
};
export type FleetAlertPage = {
  items: FleetAlert[];
  nextCursor: string | null;
};
export type FleetMemberStatus = "invited" | "expired" | "active";
export type FleetPerson = {
  /** The membership's ID. */
  id: string;
  email: string;
  /** Null until the invite is accepted. */
  name: string | null;
  status: FleetMemberStatus;
};
export type FleetVehicle = {
  id: string;
  nickname: string;
  plate: string | null;
  colour: VehicleColour | null;
  driver: FleetPerson | null;
  unreadCount: number;
  createdAt: string;
};
export type FleetVehiclePage = {
  items: FleetVehicle[];
  nextCursor: string | null;
};
export type Vehicle = {
  id: string;
  nickname: string;
  plate: string | null;
  showPlate: boolean;
  colour: VehicleColour | null;
  emergencyNote: string | null;
  themeId: number;
  /** False while a downgrade has paused the vehicle. */
  active: boolean;
  qrToken: string;
  qrUrl: string;
  shortCode: string;
  /** Alerts with status=new, counted up to 100. */
  unreadCount: number;
  role: AccessRole;
  canManage: boolean;
  ownerId: string;
  ownerName: string;
  createdAt: string;
};
export type VehicleCreate = {
  nickname: string;
  plate?: string | null;
  showPlate?: boolean;
  colour?: VehicleColour | null;
  emergencyNote?: string | null;
};
export type DriverAssignment = {
  vehicleIds: string[];
  /** A driver's membership ID. Null unassigns. */
  driverId: string | null;
};
export type FleetMember = {
  /** The membership's ID. */
  id: string;
  email: string;
  /** Null until the invite is accepted. */
  name: string | null;
  status: FleetMemberStatus;
  role: MembershipRole;
  vehicleCount: number;
  createdAt: string;
};
export type FleetMemberPage = {
  items: FleetMember[];
  nextCursor: string | null;
};
export type FleetInvite = {
  email: string;
  role?: "driver" | "manager";
};
export type RowProblemCause =
  | "excess_cells"
  | "nickname_missing"
  | "nickname_too_long"
  | "plate_too_long"
  | "control_character"
  | "colour_unknown"
  | "email_invalid"
  | "driver_is_owner"
  | "public_text_has_email"
  | "public_text_has_phone"
  | "public_text_has_name"
  | "duplicate_plate"
  | "duplicate_nickname"
  | "ambiguous_plate"
  | "ambiguous_nickname";
export type RowProblem = {
  /** As a spreadsheet numbers the file's rows. */
  rowNumber: number;
  cause: RowProblemCause;
  /** The cell at fault, shortened if it is long. */
  value: string;
  /** The earlier row of a duplicate. */
  otherRowNumber: number | null;
};
export type RowAction = "create" | "update" | "keep";
export type PreviewRow = {
  rowNumber: number;
  action: RowAction;
  nickname: string;
  plate: string | null;
  colour: VehicleColour | null;
  driverEmail: string | null;
};
export type ImportReport = {
  rowCount: number;
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  inviteCount: number;
  /** Any problem prevents the whole import. */
  problems: RowProblem[];
  /** The first 200 rows to create or update. */
  changes: PreviewRow[];
  ignoredHeadings: string[];
};
export type BodyImportFleetVehicles = {
  file: Blob;
};
export type CodeSheetRequest = {
  /** Null selects every vehicle. */
  vehicleIds?: string[] | null;
};
export type Health = {
  status: "ok";
};
export type SharedVehicle = {
  id: string;
  nickname: string;
  colour: VehicleColour | null;
};
export type Membership = {
  id: string;
  role: MembershipRole;
  ownerName: string;
  fleetName: string | null;
  /** True while the owner's tier does not include the role. */
  paused: boolean;
  /** Empty for a manager, and while paused. */
  vehicles: SharedVehicle[];
};
export type MembershipPage = {
  items: Membership[];
  nextCursor: string | null;
};
export type InviteAcceptance = {
  code: string;
};
export type ThemeName =
  "classic" | "roadworks" | "motorway" | "heritage" | "neon" | "blossom";
export type PageTheme = {
  /** The value of a vehicle's themeId. */
  id: number;
  name: ThemeName;
  backgroundColor: string;
  primaryColor: string;
  /** The vehicle's scanner page, inert and without its code. */
  lightHtml: string;
  darkHtml: string;
};
export type PageThemePage = {
  items: PageTheme[];
  nextCursor: string | null;
};
export type Paint =
  | "background"
  | "onBackground"
  | "shade"
  | "accent"
  | "onAccent"
  | "paper"
  | "code";
export type ArtworkLayer = {
  /** SVG path data. */
  path: string;
  paint: Paint;
  /** 0 fills the path; otherwise it has round caps. */
  strokeWidth: number;
  transform: string | null;
};
export type Artwork = {
  template: StickerTemplate;
  width: number;
  height: number;
  cutPath: string;
  layers: ArtworkLayer[];
};
export type StickerPalette = {
  background: StickerBackground;
  /** The colour of each `Paint`. */
  colours: {
    [key: string]: string;
  };
};
export type Allowance = {
  remainingCount: number;
  /** When none remains, when one does again. */
  renewsAt: string | null;
};
export type OrderOptions = {
  artworks: Artwork[];
  palettes: StickerPalette[];
  defaultLabel: string;
  maxLabelLength: number;
  allowance: Allowance;
};
export type LabelPreview = {
  /** The label on each `StickerTemplate`. */
  layers: {
    [key: string]: ArtworkLayer;
  };
};
export type Order = {
  id: string;
  number: number;
  status: ShipmentStatus;
  createdAt: string;
  printingAt: string | null;
  shippedAt: string | null;
  cancelledAt: string | null;
  cancellationReason: CancellationReason | null;
  carrier: string | null;
  trackingNumber: string | null;
  vehicleId: string;
  vehicleNickname: string;
  design: StickerDesign;
  palette: StickerPalette;
  address: Address;
  formattedAddress: string;
  paymentId: string | null;
  /** Whether it can be cancelled or its address corrected. */
  canChange: boolean;
  isCodeActive: boolean;
  artwork: Artwork;
  labelLayer: ArtworkLayer;
};
export type OrderCreate = {
  /** Repeating a key returns the first order. */
  idempotencyKey: string;
  vehicleId: string;
  design: StickerDesign;
  address: Address;
};
export type OrderSummary = {
  id: string;
  number: number;
  status: ShipmentStatus;
  createdAt: string;
  printingAt: string | null;
  shippedAt: string | null;
  cancelledAt: string | null;
  cancellationReason: CancellationReason | null;
  carrier: string | null;
  trackingNumber: string | null;
  vehicleId: string;
  vehicleNickname: string;
  design: StickerDesign;
  palette: StickerPalette;
};
export type OrderPage = {
  items: OrderSummary[];
  nextCursor: string | null;
};
export type PreferencesUpdate = {
  siren?: boolean | null;
  reminders?: boolean | null;
  mutedCategories?: AlertCategory[] | null;
  quietStart?: string | null;
  quietEnd?: string | null;
  quietDays?: number[] | null;
  autoReplyPreset?: AutoReplyPreset | null;
  autoReplyText?: string | null;
  timezone?: string | null;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type EmailChange = {
  currentPassword: string;
  email: string;
};
export type EmailConfirmation = {
  code: string;
};
export type SignedInDevice = {
  /** The session's ID. */
  id: string;
  name: string | null;
  /** Null if the device receives no pushes. */
  pushPlatform: Platform | null;
  isCurrent: boolean;
  createdAt: string;
  lastUsedAt: string;
};
export type SignedInDevicePage = {
  items: SignedInDevice[];
  nextCursor: string | null;
};
export type QuickReply = {
  id: string;
  text: string;
  order: number;
};
export type QuickReplyPage = {
  items: QuickReply[];
  nextCursor: string | null;
};
export type QuickReplyInput = {
  text: string;
};
export type QuickReplyOrder = {
  /** Omitted replies follow, in their old order. */
  ids: string[];
};
export type Recipient = {
  id: string;
  email: string;
  /** The name of the account that accepted the invite. */
  name: string | null;
  status: MembershipStatus;
  inviteExpiresAt: string | null;
  inviteExpired: boolean;
  vehicles: SharedVehicle[];
};
export type RecipientPage = {
  items: Recipient[];
  nextCursor: string | null;
  recipientLimit: number;
};
export type RecipientCreate = {
  email: string;
  vehicleIds: string[];
};
export type RecipientUpdate = {
  vehicleIds: string[];
};
export type FieldUse = "required" | "optional" | "unused";
export type Country = {
  code: string;
  name: string;
  city: FieldUse;
  region: FieldUse;
  postalCode: FieldUse;
  postalCodeExample: string;
};
export type ShippingOptions = {
  countries: Country[];
  lastAddress: Address | null;
  maxLineLength: number;
};
export type CheckedAddress = {
  formattedAddress: string;
};
export type UnlinkedSticker = {
  shortCode: string;
};
export type StickerLookup = {
  /** The short code as typed, or the QR code's URL. */
  stickerCode: string;
};
export type LinkResult = {
  id: string;
  shortCode: string;
  vehicleId: string;
  linkedAt: string;
  vehicle: Vehicle;
};
export type StickerLink = {
  /** The short code as typed, or the QR code's URL. */
  stickerCode: string;
  vehicleId?: string | null;
  vehicle?: VehicleCreate | null;
};
export type Sticker = {
  id: string;
  shortCode: string;
  vehicleId: string;
  linkedAt: string;
};
export type StickerPage = {
  items: Sticker[];
  nextCursor: string | null;
};
export type Plan = {
  tier: Tier;
  entitlements: Entitlements;
};
export type PlanPage = {
  items: Plan[];
  nextCursor: string | null;
};
export type VehiclePage = {
  items: Vehicle[];
  nextCursor: string | null;
};
export type ActiveVehicleChoice = {
  vehicleIds: string[];
};
export type VehicleUpdate = {
  nickname?: string | null;
  plate?: string | null;
  showPlate?: boolean | null;
  colour?: VehicleColour | null;
  emergencyNote?: string | null;
  themeId?: number | null;
};
export type RegenerationImpact = {
  stickerCount: number;
  orderCount: number;
};
export const {
  useListAlertsQuery,
  useLazyListAlertsQuery,
  useGetUnreadCountQuery,
  useLazyGetUnreadCountQuery,
  useSendTestAlertMutation,
  useGetAlertQuery,
  useLazyGetAlertQuery,
  useAcknowledgeAlertMutation,
  useReplyToAlertMutation,
  useResolveAlertMutation,
  useBlockScannerMutation,
  useUnblockScannerMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useDeleteAccountMutation,
  useUpdateAccountMutation,
  useExportAccountMutation,
  useGetDeletionImpactQuery,
  useLazyGetDeletionImpactQuery,
  useGetAnalyticsQuery,
  useLazyGetAnalyticsQuery,
  useSignUpMutation,
  useSignInMutation,
  useSignOutMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useGetBillingStatusQuery,
  useLazyGetBillingStatusQuery,
  useVerifyReceiptMutation,
  useListBlocksQuery,
  useLazyListBlocksQuery,
  useDeleteBlockMutation,
  useRegisterDeviceMutation,
  useRemoveDeviceMutation,
  useGetGiftQuery,
  useLazyGetGiftQuery,
  useUpdateGiftMutation,
  useListFleetsQuery,
  useLazyListFleetsQuery,
  useGetFleetQuery,
  useLazyGetFleetQuery,
  useUpdateFleetMutation,
  useGetFleetSummaryQuery,
  useLazyGetFleetSummaryQuery,
  useListFleetAlertsQuery,
  useLazyListFleetAlertsQuery,
  useListFleetVehiclesQuery,
  useLazyListFleetVehiclesQuery,
  useCreateFleetVehicleMutation,
  useAssignDriverMutation,
  useListFleetMembersQuery,
  useLazyListFleetMembersQuery,
  useInviteFleetMemberMutation,
  useResendFleetInviteMutation,
  useRemoveFleetMemberMutation,
  useImportFleetVehiclesMutation,
  useExportFleetVehiclesQuery,
  useLazyExportFleetVehiclesQuery,
  useExportFleetAlertsQuery,
  useLazyExportFleetAlertsQuery,
  useExportFleetCodesMutation,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useListMembershipsQuery,
  useLazyListMembershipsQuery,
  useLeaveMembershipMutation,
  useAcceptInviteMutation,
  useListPageThemesQuery,
  useLazyListPageThemesQuery,
  useGetOrderOptionsQuery,
  useLazyGetOrderOptionsQuery,
  usePreviewLabelQuery,
  useLazyPreviewLabelQuery,
  useCreateOrderMutation,
  useListOrdersQuery,
  useLazyListOrdersQuery,
  useGetOrderQuery,
  useLazyGetOrderQuery,
  useCorrectOrderAddressMutation,
  useCancelOrderMutation,
  useGetPreferencesQuery,
  useLazyGetPreferencesQuery,
  useUpdatePreferencesMutation,
  useChangePasswordMutation,
  useChangeEmailMutation,
  useRequestEmailConfirmationMutation,
  useConfirmEmailMutation,
  useListSessionsQuery,
  useLazyListSessionsQuery,
  useRevokeOtherSessionsMutation,
  useRevokeSessionMutation,
  useListQuickRepliesQuery,
  useLazyListQuickRepliesQuery,
  useCreateQuickReplyMutation,
  useUpdateQuickReplyMutation,
  useDeleteQuickReplyMutation,
  useReorderQuickRepliesMutation,
  useListRecipientsQuery,
  useLazyListRecipientsQuery,
  useInviteRecipientMutation,
  useUpdateRecipientMutation,
  useRemoveRecipientMutation,
  useResendRecipientInviteMutation,
  useGetShippingOptionsQuery,
  useLazyGetShippingOptionsQuery,
  useCheckAddressMutation,
  useCheckStickerMutation,
  useLinkStickerMutation,
  useRevokeStickerMutation,
  useListStickersQuery,
  useLazyListStickersQuery,
  useListPlansQuery,
  useLazyListPlansQuery,
  useListVehiclesQuery,
  useLazyListVehiclesQuery,
  useCreateVehicleMutation,
  useChooseActiveVehiclesMutation,
  useGetVehicleQuery,
  useLazyGetVehicleQuery,
  useUpdateVehicleMutation,
  useDeleteVehicleMutation,
  useGetRegenerationImpactQuery,
  useLazyGetRegenerationImpactQuery,
  useRegenerateCodeMutation,
} = injectedRtkApi;
