export { TicketListScreen as default } from '@/src/components/tickets/TicketListScreen';
