import { randomUUID } from 'node:crypto';

import { createAccount } from './accounts';
import { API_URL } from './addresses';
import { addHorseMember, createHorse } from './horses';

/** Creates a rider with a horse, and one contact for each of `contactNames`. */
export async function createRiderWithContacts({ riderName, contactNames, language }) {
  const rider = await createAccount({ displayName: riderName, language });
  const horse = await createHorse(rider);
  const contacts = [];
  for (const displayName of contactNames) {
    const member = await createAccount({ displayName, language });
    await addHorseMember({ owner: rider, horse, member, role: 'rider' });
    contacts.push(member);
  }
  return { rider, contacts };
}

/** Toggles a contact in the open live share sheet. */
export const toggleContact = (phone, name) =>
  phone.page.getByRole('dialog').getByRole('switch', { name }).click();

/** Runs in the page, as Node 20 has no WebSocket. Resolves once `message` is acknowledged. */
function sendOverSocket({ url, accessToken, message }) {
  return new Promise(resolve => {
    const socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
    socket.onmessage = ({ data }) => {
      const { type } = JSON.parse(data);
      if (type === 'authenticated') {
        socket.send(JSON.stringify(message));
      } else if (type === 'positionAck') {
        socket.close();
        resolve();
      }
    };
  });
}

/** Shares a ride through the API, without the rider's app. */
export async function startScriptedShare({ page, rider, viewer }) {
  const sessionId = randomUUID();
  await rider.api.put(`/live-shares/${sessionId}`, { revision: 1, viewerIds: [viewer.id] });
  let timestampMs = Date.now();
  return {
    sessionId,
    sendPosition(fields) {
      timestampMs += 20_000;
      return page.evaluate(sendOverSocket, {
        url: `${API_URL.replace('http', 'ws')}/live`,
        accessToken: rider.tokens.accessToken,
        message: { type: 'position', sessionId, t: timestampMs, ...fields },
      });
    },
    endShare: reason => rider.api.post(`/live-shares/${sessionId}/end`, { revision: 2, reason }),
  };
}
