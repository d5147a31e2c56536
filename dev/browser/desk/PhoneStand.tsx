import type { TownFacts } from '@huacal/contract';
import { PhoneControls } from './PhoneControls';
import { openAlone, SCREEN, useReports, type DeskPhone } from './phones';

/** Keeps the app at a phone's size, and scales its picture to the room that there is. */
function fitScreen(stand: HTMLDivElement) {
  const observer = new ResizeObserver(() => {
    const scale = Math.min(1, stand.clientWidth / SCREEN.width, stand.clientHeight / SCREEN.height);
    stand.style.setProperty('--scale', String(scale));
  });
  observer.observe(stand);
  return () => observer.disconnect();
}

export function PhoneStand({ phone, town }: { phone: DeskPhone; town: TownFacts }) {
  const report = useReports(reports => reports[phone.name]);
  return (
    <section aria-label={`${phone.title} phone`}>
      <header className="buttons">
        <h2>{phone.title}</h2>
        {report?.handset.ringing && <mark>Ringing</mark>}
        <button onClick={() => openAlone(phone.address)}>Open alone</button>
      </header>
      <div className="stand" ref={fitScreen}>
        <iframe title={phone.title} src={phone.address} allow="microphone; autoplay" {...SCREEN} />
        {report?.trouble && <p role="alert">{report.trouble}</p>}
      </div>
      <div className="controls">
        {report && <PhoneControls phone={phone} report={report} town={town} />}
      </div>
    </section>
  );
}
