export { SupportTicketForm as default } from '@/src/components/help/SupportTicketForm';
