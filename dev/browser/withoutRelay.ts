/**
 * Stands in for coturn between phones in one browser. The server lets only a relay's addresses
 * through, so these peers pass their own to each other behind its back.
 */
export function peerWithoutRelay(): RTCPeerConnection {
  const peer = new RTCPeerConnection();
  const neighbours = new BroadcastChannel('call-addresses');
  const waiting: RTCIceCandidateInit[] = [];

  function addWaiting() {
    if (peer.signalingState === 'closed') {
      neighbours.close();
    } else if (peer.remoteDescription) {
      // One that belongs to another call is refused, and does no harm.
      waiting
        .splice(0)
        .forEach(candidate => peer.addIceCandidate(candidate).catch(() => undefined));
    }
  }

  peer.addEventListener(
    'icecandidate',
    ({ candidate }) => candidate && neighbours.postMessage(candidate.toJSON()),
  );
  peer.addEventListener('signalingstatechange', addWaiting);
  neighbours.addEventListener('message', ({ data }) => {
    waiting.push(data);
    addWaiting();
  });
  return peer;
}
