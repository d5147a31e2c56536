import type { TownFacts } from '@huacal/contract';
import { createRoot } from 'react-dom/client';
import { demoStoreName } from '../../seed/people';
import { loadFonts } from '../fonts';
import { eraseHandset } from '../handset';
import { Inbox } from './Inbox';
import { deskPhones, openAlone, useReports } from './phones';
import { PhoneStand } from './PhoneStand';
import { Whereabouts } from './Whereabouts';

function signInEveryone() {
  deskPhones
    .filter(({ name }) => !useReports.getState()[name]?.role)
    .forEach(({ send, person }) => send({ kind: 'signIn', phone: person.phone }));
}

function openFreshPhone() {
  eraseHandset('fresh');
  openAlone('phone.html?phone=fresh');
}

function Desk({ town }: { town: TownFacts }) {
  const areOn = useReports(reports => deskPhones.every(({ name }) => reports[name]));
  return (
    <>
      <aside>
        <header>
          <h1>Huacal</h1>
          <p>{town.name}</p>
        </header>
        <div className="buttons">
          <button className="main" disabled={!areOn} onClick={signInEveryone}>
            Sign in all three
          </button>
          <button onClick={openFreshPhone}>Fresh phone</button>
        </div>
        <p>Order from {demoStoreName}: it is the store on the middle phone.</p>
        <Whereabouts town={town} />
        <Inbox />
      </aside>
      <main>
        {deskPhones.map(phone => (
          <PhoneStand key={phone.name} phone={phone} town={town} />
        ))}
      </main>
    </>
  );
}

const [town] = await Promise.all([
  fetch('/api/town').then(response => response.json()),
  loadFonts(),
]);
createRoot(document.getElementById('desk')!).render(<Desk town={town} />);
