import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import axios from 'axios';
import { View } from 'react-native';
import { scheduleWithJsTimer } from '../../../platform/jsTimer';

// React Native's build of axios has no adapter for Node.
const httpAdapter = config =>
  new Promise((resolve, reject) => {
    const { method, headers, data } = config;
    request(axios.getUri(config), { method, headers: headers.toJSON(), agent: false }, reply =>
      resolve(
        text(reply).then(body => ({
          status: reply.statusCode,
          headers: reply.headers,
          data: body,
          config,
        })),
      ),
    )
      .on('error', reject)
      .end(data);
  });

let uptimeMs = 0;
/** Skips a second at each reading, as if the user paused before each tap. */
const getUptimeMs = () => (uptimeMs += 1000);

export const readInbox = async (url, phone) =>
  (await axios.get(`${url}/dev/sms`, { params: { phone }, adapter: httpAdapter })).data.items;

const does = result => jest.fn(async () => result);
const neverFires = () => () => {};
const mapParts = { Marker: View, Line: View };

/** A phone that reaches the real server over HTTP. Its socket opens, and carries only what `emit` sends. */
export function portsFor(apiUrl, tokens) {
  const kept = new Map([['tokens', tokens]]);
  const read = async key => kept.get(key) ?? null;
  const write = async (key, value) => kept.set(key, value);
  const remove = async key => kept.delete(key);
  let socket;
  return {
    emit: (name, payload) => socket.onEvent(name, payload),
    alarm: { ring: does(), silence: does(), chime: does() },
    background: { keepAlive: does(), setWakeLock() {}, setAutoLockPrevented() {} },
    camera: { discardAll: does() },
    device: {
      languageTag: () => 'en-US',
      randomId: randomUUID,
      getUptimeMs,
      haptic() {},
      watchLinks: () => () => {},
    },
    location: {
      isAllowed: does(true),
      ask: does('granted'),
      current: () => Promise.reject(new Error('No fix')),
      watch: jest.fn(neverFires),
    },
    MapSurface: ({ children }) => <View>{children?.(mapParts)}</View>,
    network: { apiUrl, httpAdapter, watch: neverFires },
    openSocket(_, listeners) {
      socket = listeners;
      const opening = setTimeout(listeners.onOpen);
      return { send() {}, close: () => clearTimeout(opening) };
    },
    push: {
      register: does(null),
      isAllowed: does(true),
      unregister: does(),
      display: does(),
      onMessage: neverFires,
      onOpen: neverFires,
    },
    scheduleTask: scheduleWithJsTimer,
    secrets: { read, write, remove },
    storage: { getItem: read, setItem: write, removeItem: remove },
    surfaces: { Frost: View, Gradient: View },
    systemSettings: { runChecks: does({}) },
    tileBaseUri: 'file:///bundle/',
    voice: {
      openMicrophone: does({ stream: { getAudioTracks: () => [] }, close() {} }),
      ring() {},
      setSound: jest.fn(),
      setSpeaker() {},
    },
  };
}
