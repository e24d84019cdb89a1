export { RecoveryScreen as ErrorBoundary } from '@/components/features/app-shell/RecoveryScreen';
export { RootNavigator as default } from '@/components/features/app-shell/RootNavigator';
