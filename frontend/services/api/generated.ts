import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'Account',
  'Auth',
  'Schedule',
  'Devices',
  'Server',
  'Images',
  'Members',
  'Learners',
  'Notifications',
  'Routines',
  'Symbols',
  'Sync',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ['Account'],
      }),
      updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
        query: (queryArg) => ({ url: `/account`, method: 'PATCH', body: queryArg.patchedUpdateAccountRequest }),
        invalidatesTags: ['Account'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: (queryArg) => ({ url: `/account/delete`, method: 'POST', body: queryArg.deleteAccountRequest }),
        invalidatesTags: ['Account'],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: (queryArg) => ({ url: `/account/password`, method: 'POST', body: queryArg.changePasswordRequest }),
        invalidatesTags: ['Account'],
      }),
      verifyEmail: build.mutation<VerifyEmailApiResponse, VerifyEmailApiArg>({
        query: (queryArg) => ({ url: `/account/verify-email`, method: 'POST', body: queryArg.verifyEmailRequest }),
        invalidatesTags: ['Account'],
      }),
      resendVerification: build.mutation<ResendVerificationApiResponse, ResendVerificationApiArg>({
        query: () => ({ url: `/account/verify-email/resend`, method: 'POST' }),
        invalidatesTags: ['Account'],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.signInRequest }),
        invalidatesTags: ['Auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: ['Auth'],
      }),
      requestMagicLink: build.mutation<RequestMagicLinkApiResponse, RequestMagicLinkApiArg>({
        query: (queryArg) => ({ url: `/auth/magic-link`, method: 'POST', body: queryArg.magicLinkRequest }),
        invalidatesTags: ['Auth'],
      }),
      redeemMagicLink: build.mutation<RedeemMagicLinkApiResponse, RedeemMagicLinkApiArg>({
        query: (queryArg) => ({
          url: `/auth/magic-link/redeem`,
          method: 'POST',
          body: queryArg.redeemMagicLinkRequest,
        }),
        invalidatesTags: ['Auth'],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({ url: `/auth/signup`, method: 'POST', body: queryArg.signUpRequest }),
        invalidatesTags: ['Auth'],
      }),
      uploadCompletions: build.mutation<UploadCompletionsApiResponse, UploadCompletionsApiArg>({
        query: (queryArg) => ({ url: `/completions`, method: 'POST', body: queryArg.uploadCompletionsRequest }),
        invalidatesTags: ['Schedule'],
      }),
      reportDeviceStatus: build.mutation<ReportDeviceStatusApiResponse, ReportDeviceStatusApiArg>({
        query: (queryArg) => ({ url: `/device/status`, method: 'PUT', body: queryArg.deviceStatusRequest }),
        invalidatesTags: ['Devices'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['Server'],
      }),
      uploadImage: build.mutation<UploadImageApiResponse, UploadImageApiArg>({
        query: (queryArg) => ({ url: `/images`, method: 'POST', body: queryArg.uploadImageRequest }),
        invalidatesTags: ['Images'],
      }),
      getImage: build.query<GetImageApiResponse, GetImageApiArg>({
        query: (queryArg) => ({ url: `/images/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Images'],
      }),
      createInvite: build.mutation<CreateInviteApiResponse, CreateInviteApiArg>({
        query: (queryArg) => ({ url: `/invites`, method: 'POST', body: queryArg.issueCodeRequest }),
        invalidatesTags: ['Members'],
      }),
      joinByCode: build.mutation<JoinByCodeApiResponse, JoinByCodeApiArg>({
        query: (queryArg) => ({ url: `/invites/join`, method: 'POST', body: queryArg.joinByCodeRequest }),
        invalidatesTags: ['Members'],
      }),
      listLearners: build.query<ListLearnersApiResponse, ListLearnersApiArg>({
        query: () => ({ url: `/learners` }),
        providesTags: ['Learners'],
      }),
      createLearner: build.mutation<CreateLearnerApiResponse, CreateLearnerApiArg>({
        query: (queryArg) => ({ url: `/learners`, method: 'POST', body: queryArg.createLearnerRequest }),
        invalidatesTags: ['Learners'],
      }),
      getLearner: build.query<GetLearnerApiResponse, GetLearnerApiArg>({
        query: (queryArg) => ({ url: `/learners/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Learners'],
      }),
      updateLearner: build.mutation<UpdateLearnerApiResponse, UpdateLearnerApiArg>({
        query: (queryArg) => ({
          url: `/learners/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.patchedUpdateLearnerRequest,
        }),
        invalidatesTags: ['Learners'],
      }),
      deleteLearner: build.mutation<DeleteLearnerApiResponse, DeleteLearnerApiArg>({
        query: (queryArg) => ({ url: `/learners/${encodeURIComponent(String(queryArg.id))}`, method: 'DELETE' }),
        invalidatesTags: ['Learners'],
      }),
      unlinkDevice: build.mutation<UnlinkDeviceApiResponse, UnlinkDeviceApiArg>({
        query: (queryArg) => ({ url: `/learners/${encodeURIComponent(String(queryArg.id))}/device`, method: 'DELETE' }),
        invalidatesTags: ['Devices'],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: (queryArg) => ({ url: `/learners/${encodeURIComponent(String(queryArg.id))}/members` }),
        providesTags: ['Members'],
      }),
      removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
        query: (queryArg) => ({
          url: `/learners/${encodeURIComponent(String(queryArg.id))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Members'],
      }),
      createLink: build.mutation<CreateLinkApiResponse, CreateLinkApiArg>({
        query: (queryArg) => ({ url: `/links`, method: 'POST', body: queryArg.issueCodeRequest }),
        invalidatesTags: ['Devices'],
      }),
      claimLink: build.mutation<ClaimLinkApiResponse, ClaimLinkApiArg>({
        query: (queryArg) => ({ url: `/links/claim`, method: 'POST', body: queryArg.claimLinkRequest }),
        invalidatesTags: ['Devices'],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: () => ({ url: `/notifications` }),
        providesTags: ['Notifications'],
      }),
      acknowledgeNotifications: build.mutation<AcknowledgeNotificationsApiResponse, AcknowledgeNotificationsApiArg>({
        query: (queryArg) => ({
          url: `/notifications/acknowledge`,
          method: 'POST',
          body: queryArg.acknowledgeNotificationsRequest,
        }),
        invalidatesTags: ['Notifications'],
      }),
      getProgress: build.query<GetProgressApiResponse, GetProgressApiArg>({
        query: (queryArg) => ({
          url: `/progress`,
          params: {
            learner_id: queryArg.learnerId,
          },
        }),
        providesTags: ['Schedule'],
      }),
      registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
        query: (queryArg) => ({ url: `/push-tokens`, method: 'POST', body: queryArg.pushTokenRequest }),
        invalidatesTags: ['Notifications'],
      }),
      listRepeatRules: build.query<ListRepeatRulesApiResponse, ListRepeatRulesApiArg>({
        query: (queryArg) => ({
          url: `/repeat-rules`,
          params: {
            learner_id: queryArg.learnerId,
          },
        }),
        providesTags: ['Schedule'],
      }),
      stopRepeatRule: build.mutation<StopRepeatRuleApiResponse, StopRepeatRuleApiArg>({
        query: (queryArg) => ({ url: `/repeat-rules/${encodeURIComponent(String(queryArg.id))}`, method: 'DELETE' }),
        invalidatesTags: ['Schedule'],
      }),
      listRoutines: build.query<ListRoutinesApiResponse, ListRoutinesApiArg>({
        query: (queryArg) => ({
          url: `/routines`,
          params: {
            learner_id: queryArg.learnerId,
          },
        }),
        providesTags: ['Routines'],
      }),
      createRoutine: build.mutation<CreateRoutineApiResponse, CreateRoutineApiArg>({
        query: (queryArg) => ({ url: `/routines`, method: 'POST', body: queryArg.createRoutineRequest }),
        invalidatesTags: ['Routines'],
      }),
      getRoutine: build.query<GetRoutineApiResponse, GetRoutineApiArg>({
        query: (queryArg) => ({ url: `/routines/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Routines'],
      }),
      saveRoutine: build.mutation<SaveRoutineApiResponse, SaveRoutineApiArg>({
        query: (queryArg) => ({
          url: `/routines/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
          body: queryArg.saveRoutineRequest,
        }),
        invalidatesTags: ['Routines'],
      }),
      archiveRoutine: build.mutation<ArchiveRoutineApiResponse, ArchiveRoutineApiArg>({
        query: (queryArg) => ({ url: `/routines/${encodeURIComponent(String(queryArg.id))}`, method: 'DELETE' }),
        invalidatesTags: ['Routines'],
      }),
      approveRoutine: build.mutation<ApproveRoutineApiResponse, ApproveRoutineApiArg>({
        query: (queryArg) => ({
          url: `/routines/${encodeURIComponent(String(queryArg.id))}/approve`,
          method: 'POST',
          body: queryArg.approveRoutineRequest,
        }),
        invalidatesTags: ['Routines'],
      }),
      generateSteps: build.mutation<GenerateStepsApiResponse, GenerateStepsApiArg>({
        query: (queryArg) => ({ url: `/routines/${encodeURIComponent(String(queryArg.id))}/steps`, method: 'POST' }),
        invalidatesTags: ['Routines'],
      }),
      suggestStep: build.mutation<SuggestStepApiResponse, SuggestStepApiArg>({
        query: (queryArg) => ({
          url: `/routines/${encodeURIComponent(String(queryArg.id))}/steps/suggest`,
          method: 'POST',
          body: queryArg.suggestStepRequest,
        }),
        invalidatesTags: ['Routines'],
      }),
      listSchedule: build.query<ListScheduleApiResponse, ListScheduleApiArg>({
        query: (queryArg) => ({
          url: `/schedule`,
          params: {
            date: queryArg.date,
            learner_id: queryArg.learnerId,
          },
        }),
        providesTags: ['Schedule'],
      }),
      createScheduleEntry: build.mutation<CreateScheduleEntryApiResponse, CreateScheduleEntryApiArg>({
        query: (queryArg) => ({ url: `/schedule`, method: 'POST', body: queryArg.createScheduleEntryRequest }),
        invalidatesTags: ['Schedule'],
      }),
      getScheduleEntry: build.query<GetScheduleEntryApiResponse, GetScheduleEntryApiArg>({
        query: (queryArg) => ({ url: `/schedule/${encodeURIComponent(String(queryArg.id))}` }),
        providesTags: ['Schedule'],
      }),
      updateScheduleEntry: build.mutation<UpdateScheduleEntryApiResponse, UpdateScheduleEntryApiArg>({
        query: (queryArg) => ({
          url: `/schedule/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PATCH',
          body: queryArg.patchedUpdateScheduleEntryRequest,
        }),
        invalidatesTags: ['Schedule'],
      }),
      cancelScheduleEntry: build.mutation<CancelScheduleEntryApiResponse, CancelScheduleEntryApiArg>({
        query: (queryArg) => ({ url: `/schedule/${encodeURIComponent(String(queryArg.id))}`, method: 'DELETE' }),
        invalidatesTags: ['Schedule'],
      }),
      refreshScheduleEntry: build.mutation<RefreshScheduleEntryApiResponse, RefreshScheduleEntryApiArg>({
        query: (queryArg) => ({ url: `/schedule/${encodeURIComponent(String(queryArg.id))}/refresh`, method: 'POST' }),
        invalidatesTags: ['Schedule'],
      }),
      skipCard: build.mutation<SkipCardApiResponse, SkipCardApiArg>({
        query: (queryArg) => ({
          url: `/schedule/${encodeURIComponent(String(queryArg.id))}/skip`,
          method: 'POST',
          body: queryArg.skipCardRequest,
        }),
        invalidatesTags: ['Schedule'],
      }),
      startScheduleEntry: build.mutation<StartScheduleEntryApiResponse, StartScheduleEntryApiArg>({
        query: (queryArg) => ({ url: `/schedule/${encodeURIComponent(String(queryArg.id))}/start`, method: 'POST' }),
        invalidatesTags: ['Schedule'],
      }),
      listPastRoutines: build.query<ListPastRoutinesApiResponse, ListPastRoutinesApiArg>({
        query: (queryArg) => ({
          url: `/schedule/history`,
          params: {
            cursor: queryArg.cursor,
            learner_id: queryArg.learnerId,
          },
        }),
        providesTags: ['Schedule'],
      }),
      getServerInfo: build.query<GetServerInfoApiResponse, GetServerInfoApiArg>({
        query: () => ({ url: `/server-info` }),
        providesTags: ['Server'],
      }),
      suggestSymbols: build.query<SuggestSymbolsApiResponse, SuggestSymbolsApiArg>({
        query: (queryArg) => ({ url: `/symbols/suggestions`, method: 'POST', body: queryArg.suggestSymbolsRequest }),
        providesTags: ['Symbols'],
      }),
      getSync: build.mutation<GetSyncApiResponse, GetSyncApiArg>({
        query: (queryArg) => ({
          url: `/sync`,
          method: 'GET',
          params: {
            learner_id: queryArg.learnerId,
            since: queryArg.since,
          },
        }),
        invalidatesTags: ['Sync'],
      }),
      listTimeZones: build.query<ListTimeZonesApiResponse, ListTimeZonesApiArg>({
        query: () => ({ url: `/time-zones` }),
        providesTags: ['Server'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetAccountApiResponse = /** status 200  */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200  */ Account;
export type UpdateAccountApiArg = {
  patchedUpdateAccountRequest: PatchedUpdateAccountRequest;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  deleteAccountRequest: DeleteAccountRequest;
};
export type ChangePasswordApiResponse = /** status 200  */ Account;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type VerifyEmailApiResponse = /** status 200  */ Account;
export type VerifyEmailApiArg = {
  verifyEmailRequest: VerifyEmailRequest;
};
export type ResendVerificationApiResponse = unknown;
export type ResendVerificationApiArg = void;
export type SignInApiResponse = /** status 200  */ Session;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RequestMagicLinkApiResponse = unknown;
export type RequestMagicLinkApiArg = {
  magicLinkRequest: MagicLinkRequest;
};
export type RedeemMagicLinkApiResponse = /** status 200  */ Session;
export type RedeemMagicLinkApiArg = {
  redeemMagicLinkRequest: RedeemMagicLinkRequest;
};
export type SignUpApiResponse = /** status 201  */ Session;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type UploadCompletionsApiResponse = /** status 200  */ CompletionResults;
export type UploadCompletionsApiArg = {
  uploadCompletionsRequest: UploadCompletionsRequest;
};
export type ReportDeviceStatusApiResponse = unknown;
export type ReportDeviceStatusApiArg = {
  deviceStatusRequest: DeviceStatusRequest;
};
export type GetHealthApiResponse = /** status 200  */ Health;
export type GetHealthApiArg = void;
export type UploadImageApiResponse = /** status 201  */ UploadedImage;
export type UploadImageApiArg = {
  uploadImageRequest: UploadImageRequest;
};
export type GetImageApiResponse = /** status 200  */ Blob;
export type GetImageApiArg = {
  id: string;
};
export type CreateInviteApiResponse = /** status 200  */ IssuedCode;
export type CreateInviteApiArg = {
  issueCodeRequest: IssueCodeRequest;
};
export type JoinByCodeApiResponse = /** status 200  */ Learner;
export type JoinByCodeApiArg = {
  joinByCodeRequest: JoinByCodeRequest;
};
export type ListLearnersApiResponse = /** status 200  */ LearnerSummary[];
export type ListLearnersApiArg = void;
export type CreateLearnerApiResponse = /** status 200  */ Learner;
export type CreateLearnerApiArg = {
  createLearnerRequest: CreateLearnerRequest;
};
export type GetLearnerApiResponse = /** status 200  */ Learner;
export type GetLearnerApiArg = {
  id: string;
};
export type UpdateLearnerApiResponse = /** status 200  */ Learner;
export type UpdateLearnerApiArg = {
  id: string;
  patchedUpdateLearnerRequest: PatchedUpdateLearnerRequest;
};
export type DeleteLearnerApiResponse = unknown;
export type DeleteLearnerApiArg = {
  id: string;
};
export type UnlinkDeviceApiResponse = unknown;
export type UnlinkDeviceApiArg = {
  id: string;
};
export type ListMembersApiResponse = /** status 200  */ Member[];
export type ListMembersApiArg = {
  id: string;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  id: string;
  userId: string;
};
export type CreateLinkApiResponse = /** status 200  */ IssuedCode;
export type CreateLinkApiArg = {
  issueCodeRequest: IssueCodeRequest;
};
export type ClaimLinkApiResponse = /** status 200  */ DeviceSession;
export type ClaimLinkApiArg = {
  claimLinkRequest: ClaimLinkRequest;
};
export type ListNotificationsApiResponse = /** status 200  */ Notification[];
export type ListNotificationsApiArg = void;
export type AcknowledgeNotificationsApiResponse = unknown;
export type AcknowledgeNotificationsApiArg = {
  acknowledgeNotificationsRequest: AcknowledgeNotificationsRequest;
};
export type GetProgressApiResponse = /** status 200  */ Progress;
export type GetProgressApiArg = {
  learnerId: string;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenRequest: PushTokenRequest;
};
export type ListRepeatRulesApiResponse = /** status 200  */ RepeatRule[];
export type ListRepeatRulesApiArg = {
  learnerId: string;
};
export type StopRepeatRuleApiResponse = unknown;
export type StopRepeatRuleApiArg = {
  id: string;
};
export type ListRoutinesApiResponse = /** status 200  */ Routine[];
export type ListRoutinesApiArg = {
  learnerId: string;
};
export type CreateRoutineApiResponse = /** status 200  */ Routine;
export type CreateRoutineApiArg = {
  createRoutineRequest: CreateRoutineRequest;
};
export type GetRoutineApiResponse = /** status 200  */ Routine;
export type GetRoutineApiArg = {
  id: string;
};
export type SaveRoutineApiResponse = /** status 200  */ Routine;
export type SaveRoutineApiArg = {
  id: string;
  saveRoutineRequest: SaveRoutineRequest;
};
export type ArchiveRoutineApiResponse = unknown;
export type ArchiveRoutineApiArg = {
  id: string;
};
export type ApproveRoutineApiResponse = /** status 200  */ Routine;
export type ApproveRoutineApiArg = {
  id: string;
  approveRoutineRequest: ApproveRoutineRequest;
};
export type GenerateStepsApiResponse = /** status 200  */ Routine;
export type GenerateStepsApiArg = {
  id: string;
};
export type SuggestStepApiResponse = /** status 200  */ Routine;
export type SuggestStepApiArg = {
  id: string;
  suggestStepRequest: SuggestStepRequest;
};
export type ListScheduleApiResponse = /** status 200  */ ScheduleEntry[];
export type ListScheduleApiArg = {
  date: string;
  learnerId: string;
};
export type CreateScheduleEntryApiResponse = /** status 200  */ ScheduleEntry;
export type CreateScheduleEntryApiArg = {
  createScheduleEntryRequest: CreateScheduleEntryRequest;
};
export type GetScheduleEntryApiResponse = /** status 200  */ ScheduleEntry;
export type GetScheduleEntryApiArg = {
  id: string;
};
export type UpdateScheduleEntryApiResponse = /** status 200  */ ScheduleEntry;
export type UpdateScheduleEntryApiArg = {
  id: string;
  patchedUpdateScheduleEntryRequest: PatchedUpdateScheduleEntryRequest;
};
export type CancelScheduleEntryApiResponse = unknown;
export type CancelScheduleEntryApiArg = {
  id: string;
};
export type RefreshScheduleEntryApiResponse = /** status 200  */ ScheduleEntry;
export type RefreshScheduleEntryApiArg = {
  id: string;
};
export type SkipCardApiResponse = /** status 200  */ ScheduleEntry;
export type SkipCardApiArg = {
  id: string;
  skipCardRequest: SkipCardRequest;
};
export type StartScheduleEntryApiResponse = /** status 200  */ ScheduleEntry;
export type StartScheduleEntryApiArg = {
  id: string;
};
export type ListPastRoutinesApiResponse = /** status 200  */ PastRoutinePage;
export type ListPastRoutinesApiArg = {
  /** The next_cursor of the previous page. */
  cursor?: string;
  learnerId: string;
};
export type GetServerInfoApiResponse = /** status 200  */ ServerInfo;
export type GetServerInfoApiArg = void;
export type SuggestSymbolsApiResponse = /** status 200  */ SymbolSuggestions;
export type SuggestSymbolsApiArg = {
  suggestSymbolsRequest: SuggestSymbolsRequest;
};
export type GetSyncApiResponse = /** status 200  */ Sync;
export type GetSyncApiArg = {
  /** Optional for a device token. */
  learnerId?: string;
  /** The cursor of the previous response. */
  since?: string;
};
export type ListTimeZonesApiResponse = /** status 200  */ TimeZone[];
export type ListTimeZonesApiArg = void;
export type Account = {
  id: string;
  email: string;
  display_name: string;
  is_email_verified: boolean;
  has_password: boolean;
  created_at: string;
};
export type ApiError = {
  code:
    | 'validation_error'
    | 'limit_exceeded'
    | 'invalid_credentials'
    | 'not_authenticated'
    | 'access_revoked'
    | 'permission_denied'
    | 'not_found'
    | 'method_not_allowed'
    | 'version_conflict'
    | 'invalid_state'
    | 'code_expired'
    | 'unsupported_media_type'
    | 'rate_limited'
    | 'server_error'
    | 'step_generation_failed'
    | 'service_unavailable';
  message: string;
  fields: {
    [key: string]: string[];
  };
  reason: string | null;
};
export type PatchedUpdateAccountRequest = {
  display_name?: string;
};
export type DeleteAccountRequest = {
  confirmation: string;
};
export type ChangePasswordRequest = {
  current_password?: string;
  new_password: string;
};
export type VerifyEmailRequest = {
  code: string;
};
export type Session = {
  token: string;
  account: Account;
  requires_security_review: boolean;
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type MagicLinkRequest = {
  email: string;
  /** The link then opens the new password form. */
  is_password_reset?: boolean;
};
export type RedeemMagicLinkRequest = {
  token?: string;
  email?: string;
  code?: string;
};
export type SignUpRequest = {
  email: string;
  password: string;
  display_name: string;
};
export type CompletionResult = {
  /** The item's id as it was sent. Empty if that is not an ASCII string. */
  id: string;
  status: 'accepted' | 'rejected';
};
export type CompletionResults = {
  results: CompletionResult[];
};
export type CompletionInputRequest = {
  id: string;
  card_id: string;
  checked_at: string;
  undone: boolean;
  scheduled_id: string;
};
export type UploadCompletionsRequest = {
  completions: CompletionInputRequest[];
};
export type DeviceStatusRequest = {
  has_voice: boolean;
};
export type Health = {
  status: 'ok';
};
export type UploadedImage = {
  id: string;
};
export type UploadImageRequest = {
  id: string;
  learner_id: string;
  file: Blob;
};
export type IssuedCode = {
  code: string;
  expires_at: string;
  expires_in_seconds: number;
};
export type IssueCodeRequest = {
  learner_id: string;
};
export type LinkedDevice = {
  linked_at: string;
  linked_by_id: string | null;
  last_synced_at: string | null;
  has_voice: boolean | null;
};
export type Learner = {
  id: string;
  nickname: string;
  avatar: string;
  time_zone: string;
  has_pin: boolean;
  tts_enabled: boolean;
  tts_rate: number;
  sound_enabled: boolean;
  haptics_enabled: boolean;
  role: 'owner' | 'co';
  device: LinkedDevice | null;
};
export type JoinByCodeRequest = {
  code: string;
};
export type LearnerSummary = {
  id: string;
  nickname: string;
  avatar: string;
  time_zone: string;
  role: 'owner' | 'co';
  routine_count: number;
  done_count: number;
  total_count: number;
  current_card_text: string | null;
};
export type CreateLearnerRequest = {
  nickname: string;
  avatar: string;
  time_zone: string;
  id: string;
};
export type PatchedUpdateLearnerRequest = {
  nickname?: string;
  avatar?: string;
  time_zone?: string;
  pin_hash?: string;
  tts_enabled?: boolean;
  tts_rate?: number;
  sound_enabled?: boolean;
  haptics_enabled?: boolean;
};
export type Member = {
  user_id: string;
  display_name: string;
  email: string;
  role: 'owner' | 'co';
  joined_at: string;
  has_linked_device: boolean;
};
export type LearnerSettings = {
  id: string;
  nickname: string;
  avatar: string;
  time_zone: string;
  has_pin: boolean;
  tts_enabled: boolean;
  tts_rate: number;
  sound_enabled: boolean;
  haptics_enabled: boolean;
};
export type DeviceSession = {
  token: string;
  learner: LearnerSettings;
};
export type ClaimLinkRequest = {
  code: string;
  device_id: string;
};
export type Notification = {
  id: string;
  learner_id: string;
  title: string;
  body: string;
  created_at: string;
};
export type AcknowledgeNotificationsRequest = {
  ids: string[];
};
export type ProgressRoutine = {
  entry_id: string;
  title: string;
  done_count: number;
  total_count: number;
  is_reward_earned: boolean;
};
export type ProgressDay = {
  date: string;
  routines: ProgressRoutine[];
};
export type Progress = {
  days: ProgressDay[];
};
export type PushTokenRequest = {
  token: string;
  platform: 'ios' | 'android';
};
export type RepeatRule = {
  id: string;
  routine_id: string;
  repeat_days: number[];
  start_time: string | null;
};
export type Reward = {
  text: string;
  symbol_id: string | null;
  image_id: string | null;
};
export type Card = {
  id: string;
  text: string;
  symbol_id: string;
  image_id: string | null;
  source: 'ai' | 'manual';
  status: 'pending' | 'approved';
};
export type Routine = {
  id: string;
  learner_id: string;
  title: string;
  situation_text: string;
  reward: Reward;
  status: 'draft' | 'approved';
  is_waiting_for_review: boolean;
  is_archived: boolean;
  version: number;
  approved_at: string | null;
  updated_at: string;
  cards: Card[];
};
export type RewardInputRequest = {
  text: string;
  symbol_id?: string | null;
  image_id?: string | null;
};
export type CreateRoutineRequest = {
  id: string;
  learner_id: string;
  title: string;
  situation_text: string;
  reward: RewardInputRequest;
};
export type CardInputRequest = {
  id: string;
  text: string;
  symbol_id: string;
  image_id?: string | null;
};
export type SaveRoutineRequest = {
  expected_version: number;
  title: string;
  reward: RewardInputRequest;
  cards: CardInputRequest[];
};
export type ApproveRoutineRequest = {
  expected_version: number;
};
export type SuggestStepRequest = {
  card_id: string;
  card_texts: string[];
};
export type SnapshotCard = {
  id: string;
  text: string;
  symbol_id: string;
  image_id: string | null;
};
export type Snapshot = {
  title: string;
  reward: Reward;
  cards: SnapshotCard[];
};
export type Completion = {
  id: string;
  card_id: string;
  checked_at: string;
  undone: boolean;
};
export type ScheduleEntry = {
  id: string;
  date: string;
  start_time: string | null;
  started_at: string | null;
  created_at: string;
  /** Null while waiting for review. */
  snapshot: Snapshot | null;
  completions: Completion[];
  reward_earned_at: string | null;
  routine_id: string;
  title: string;
  repeat_rule_id: string | null;
  repeat_days: number[];
  can_update_snapshot: boolean;
};
export type CreateScheduleEntryRequest = {
  id: string;
  routine_id?: string;
  /** Reuses that entry's snapshot. */
  source_entry_id?: string;
  date: string;
  start_time?: string | null;
  repeat_days?: number[];
};
export type PatchedUpdateScheduleEntryRequest = {
  start_time?: string | null;
  /** Also changes the later dates of its rule. */
  apply_to_repeats?: boolean;
};
export type SkipCardRequest = {
  card_id: string;
};
export type PastRoutine = {
  entry_id: string;
  routine_id: string;
  snapshot: Snapshot;
  last_date: string;
  start_time: string | null;
  use_count: number;
};
export type PastRoutinePage = {
  results: PastRoutine[];
  next_cursor: string | null;
};
export type ServerInfo = {
  contact_email: string | null;
  uses_language_model: boolean;
};
export type SymbolSuggestions = {
  symbol_ids: string[];
};
export type SuggestSymbolsRequest = {
  text: string;
};
export type SyncEntry = {
  id: string;
  date: string;
  start_time: string | null;
  started_at: string | null;
  created_at: string;
  snapshot: Snapshot;
  completions: Completion[];
  reward_earned_at: string | null;
};
export type Sync = {
  cursor: string;
  /** If true, entries replaces the cached schedule. */
  is_full: boolean;
  learner: LearnerSettings;
  pin_hash: string | null;
  window_end: string;
  entries: SyncEntry[];
  removed_entry_ids: string[];
};
export type TimeZone = {
  name: string;
  country: string;
  /** Empty in a country with one zone. */
  region: string;
};
export const {
  useGetAccountQuery,
  useUpdateAccountMutation,
  useDeleteAccountMutation,
  useChangePasswordMutation,
  useVerifyEmailMutation,
  useResendVerificationMutation,
  useSignInMutation,
  useSignOutMutation,
  useRequestMagicLinkMutation,
  useRedeemMagicLinkMutation,
  useSignUpMutation,
  useUploadCompletionsMutation,
  useReportDeviceStatusMutation,
  useGetHealthQuery,
  useUploadImageMutation,
  useGetImageQuery,
  useCreateInviteMutation,
  useJoinByCodeMutation,
  useListLearnersQuery,
  useCreateLearnerMutation,
  useGetLearnerQuery,
  useUpdateLearnerMutation,
  useDeleteLearnerMutation,
  useUnlinkDeviceMutation,
  useListMembersQuery,
  useRemoveMemberMutation,
  useCreateLinkMutation,
  useClaimLinkMutation,
  useListNotificationsQuery,
  useAcknowledgeNotificationsMutation,
  useGetProgressQuery,
  useRegisterPushTokenMutation,
  useListRepeatRulesQuery,
  useStopRepeatRuleMutation,
  useListRoutinesQuery,
  useCreateRoutineMutation,
  useGetRoutineQuery,
  useSaveRoutineMutation,
  useArchiveRoutineMutation,
  useApproveRoutineMutation,
  useGenerateStepsMutation,
  useSuggestStepMutation,
  useListScheduleQuery,
  useCreateScheduleEntryMutation,
  useGetScheduleEntryQuery,
  useUpdateScheduleEntryMutation,
  useCancelScheduleEntryMutation,
  useRefreshScheduleEntryMutation,
  useSkipCardMutation,
  useStartScheduleEntryMutation,
  useListPastRoutinesQuery,
  useGetServerInfoQuery,
  useSuggestSymbolsQuery,
  useGetSyncMutation,
  useListTimeZonesQuery,
} = injectedRtkApi;
