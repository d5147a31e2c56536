import type { CallSignal } from '@huacal/contract';

const RELAY_CANDIDATE = /^(a=)?candidate:(\S+ ){6}typ relay( .*)?$/i;

const revealsAPhone = (line: string) => /candidate:/i.test(line) && !RELAY_CANDIDATE.test(line);

// A relay candidate may name the address behind it, and so may SDP's o=, c= and a=rtcp lines.
const blankAddresses = (line: string) =>
  line
    .replace(/ raddr \S+/gi, ' raddr 0.0.0.0')
    .replace(/ rport \S+/gi, ' rport 0')
    .replace(/IN IP[46] \S+/gi, 'IN IP4 0.0.0.0');

/** The signal with no address in it but the relay's, or null where nothing would be left. */
export function masked(signal: CallSignal): CallSignal | null {
  if (signal.type === 'candidate') {
    return RELAY_CANDIDATE.test(signal.candidate)
      ? { ...signal, candidate: blankAddresses(signal.candidate) }
      : null;
  }
  const lines = signal.sdp.split(/[\r\n]+/).filter(line => !revealsAPhone(line));
  return { ...signal, sdp: lines.map(blankAddresses).join('\r\n') };
}
