import type { TownFacts } from '@huacal/contract';
import { demoPeople } from '../../seed/people';
import type { Controls, Permission } from '../handset';
import type { PhoneReport } from '../tether';
import type { DeskPhone } from './phones';

interface PhoneControlsProps {
  phone: DeskPhone;
  report: PhoneReport;
  town: TownFacts;
}

export function PhoneControls({ phone: { send, person }, report, town }: PhoneControlsProps) {
  const { handset, role, isDriving } = report;
  const set = (controls: Partial<Controls>) => send({ kind: 'set', controls });
  const allowing = (permission: Permission) => ({
    isOn: handset.answers[permission] !== 'blocked',
    onChange: (isOn: boolean) =>
      set({ answers: { ...handset.answers, [permission]: isOn ? 'granted' : 'blocked' } }),
  });

  function setEnglish(isOn: boolean) {
    set({ languageTag: isOn ? 'en-US' : 'es-MX' });
    send({ kind: 'restart' });
  }

  return (
    <>
      <div className="buttons">
        {role === null &&
          Object.values(demoPeople)
            .filter(other => other.role === person.role)
            .map(({ name, phone }) => (
              <button
                key={phone}
                className="main"
                aria-label={`Sign in as ${name}`}
                onClick={() => send({ kind: 'signIn', phone })}
              >
                As {name.split(' ')[0]}
              </button>
            ))}
        {role === 'driver' && (
          <button
            className="main"
            onClick={() => send({ kind: isDriving ? 'stopDriving' : 'drive' })}
          >
            {isDriving ? 'Stop driving' : 'Drive the route'}
          </button>
        )}
        <button onClick={() => send({ kind: 'restart' })}>Restart</button>
        <button onClick={() => send({ kind: 'erase' })}>Erase</button>
      </div>
      <div className="buttons">
        <Tick
          label="Airplane mode"
          isOn={handset.airplane}
          onChange={airplane => set({ airplane })}
        />
        <Tick
          label="GPS signal"
          isOn={handset.position !== null}
          onChange={isOn => set({ position: isOn ? town.center : null })}
        />
        <Tick label="English" isOn={handset.languageTag === 'en-US'} onChange={setEnglish} />
        <Tick label="Allow location" {...allowing('location')} />
        <Tick label="Allow notifications" {...allowing('notifications')} />
      </div>
    </>
  );
}

interface TickProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function Tick({ label, isOn, onChange }: TickProps) {
  return (
    <label>
      <input type="checkbox" checked={isOn} onChange={event => onChange(event.target.checked)} />
      {label}
    </label>
  );
}
