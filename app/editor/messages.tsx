export { InboxScreen as default } from '@/components/contact/InboxScreen';
