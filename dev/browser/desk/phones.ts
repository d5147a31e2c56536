import { create } from 'zustand';
import { demoPeople } from '../../seed/people';
import { tetherTo, type PhoneReport } from '../tether';

export const useReports = create<Record<string, PhoneReport | undefined>>(() => ({}));

export const deskPhones = [
  { name: 'customer', title: 'Customer', person: demoPeople.customer },
  { name: 'store', title: 'Store', person: demoPeople.owner },
  { name: 'driver', title: 'Driver', person: demoPeople.driver },
].map(phone => ({
  ...phone,
  address: `phone.html?phone=${phone.name}`,
  send: tetherTo(phone.name, message => {
    if (message.kind === 'report') {
      useReports.setState({ [phone.name]: message.report });
    }
  }),
}));

export type DeskPhone = (typeof deskPhones)[number];

export const SCREEN = { width: 390, height: 780 };

export function openAlone(address: string): void {
  window.open(address, '_blank', `popup,width=${SCREEN.width},height=${SCREEN.height}`);
}
