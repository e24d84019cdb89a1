export { StartRedirect as default } from '@/components/features/app-shell/StartRedirect';
