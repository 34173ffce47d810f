// Passengers and drivers who know of a trip only what their sockets tell them,
// so that news which a server loses leaves a ride unfinished.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { SOCKET_PATH, SOCKET_REJECTED } from '@ohtli/contract';
import { WebSocket } from 'ws';
import { SPOTS } from '../../../dev/demo/spots';
import { eventually } from '../../support/assertions';
import { answerAt } from '../../support/payments';
import { PATIENCE_MS, type Cluster } from './cluster';

/** A live feed that reconnects, to whichever server answers. */
function stayConnected(cluster: Cluster, greetings: () => object[], hear) {
  let socket: WebSocket;
  let wanted = true;
  const send = (message) =>
    socket.readyState === WebSocket.OPEN &&
    socket.send(JSON.stringify(message));

  function open() {
    if (!wanted) return;
    socket = new WebSocket(cluster.url + SOCKET_PATH)
      .on('open', () => greetings().forEach(send))
      .on('message', (bytes) => hear(JSON.parse(String(bytes))))
      .on('error', () => {})
      .on('close', (code) => {
        assert.notEqual(code, SOCKET_REJECTED, 'A fault signed someone out');
        setTimeout(open, 50);
      });
  }
  open();
  return {
    send,
    cut: () => socket.terminate(),
    leave() {
      wanted = false;
      socket.terminate();
    },
  };
}

const tolerating =
  (...codes: string[]) =>
  (error) => {
    if (!codes.includes(error.code)) throw error;
  };

/** `plans` holds what is to happen on each ride, by its dropoff's address. */
export function workingDriver(cluster: Cluster, { token }, plans) {
  const call = cluster.clientOf(token);
  const taken = new Set();

  function nextStep({ offer, trip }) {
    if (offer) return ['acceptOffer', offer.id];
    const plan = plans.get(trip?.dropoff.address);
    if (!plan || plan.story === 'she cancels late') return [];
    if (plan.quitters.size < plan.driverCancellations) plan.quitters.add(token);
    const steps = {
      driver_assigned: plan.quitters.has(token)
        ? 'abandonTrip'
        : 'arriveAtPickup',
      driver_arrived: 'startTrip',
      in_progress: 'completeTrip',
    };
    return [steps[trip.status], trip.id];
  }

  const feed = stayConnected(
    cluster,
    () => [{ type: 'hello', role: 'driver', token }],
    async ({ shift }) => {
      const [step, id] = shift ? nextStep(shift) : [];
      if (!step || taken.has(step + id)) return;
      taken.add(step + id);
      await call(step, { id }).catch(
        tolerating('offer_closed', 'wrong_trip_status', 'not_found')
      );
    }
  );
  const position = { type: 'position', ...SPOTS.roma, heading: 0 };
  setInterval(() => feed.send(position), 1000).unref();
  return feed;
}

export function ridingPassenger(cluster: Cluster, account) {
  const { token, methods } = account;
  const call = cluster.clientOf(token);
  let trip;
  const subscription = () => ({ type: 'subscribe', tripId: trip.id });
  const feed = stayConnected(
    cluster,
    () => [
      { type: 'hello', role: 'passenger', token },
      ...(trip ? [subscription()] : []),
    ],
    ({ trip: news }) => {
      if (news && news.id === trip?.id && news.version > trip.version)
        trip = news;
    }
  );
  const seen = (field: string) =>
    eventually(() => trip[field] || trip.endedAt, PATIENCE_MS);

  const request = (order) =>
    call('requestTrip', order).catch(async (error) => {
      if (error.code === 'payment_declined')
        return request({ ...order, paymentMethodId: methods.card.id });
      if (error.code !== 'approval_required') throw error;
      await answerAt(error.body.url);
      return request(order);
    });

  const cancel = (acceptedFee: number) =>
    call('cancelTrip', { id: trip.id, acceptedFee }).catch(
      tolerating('wrong_trip_status')
    );

  return {
    ...account,
    ...feed,

    /** Goes as far as the ride can before the clock is moved. */
    async begin({ address, story, method }) {
      trip = undefined;
      const { quotes } = await call('createQuotes', {
        pickup: SPOTS.roma,
        dropoff: { ...SPOTS.bellasArtes, address },
      });
      // No one drives a van.
      const code = story === 'no driver comes' ? 'van' : 'car';
      const quote = quotes.find(({ vehicleType }) => vehicleType.code === code);
      const order = { quoteId: quote.id, paymentMethodId: methods[method].id };

      trip =
        story === 'she asks only once'
          ? await cluster
              .attempt(token, 'requestTrip', order)
              .then(
                (answer) => answer?.reply,
                tolerating('payment_declined', 'approval_required')
              )
          : await request(order);
      if (!trip) return;
      assert.equal(trip.fare, quote.fare);
      feed.send(subscription());

      if (story === 'no driver comes') return;
      if (story === 'she cancels at once') await cancel(0);
      await seen('driverAssignedAt');
      if (story === 'she cancels late') return;
      if (story === 'she cancels on the driver') await cancel(0);
      if (story === 'she presses Emergency')
        await call('raiseEmergency', { id: trip.id, alertId: randomUUID() });
      await seen('endedAt');
    },

    /** Gives the trip as she last saw it, if she was told that she had one. */
    async finish({ story }) {
      if (!trip) return undefined;
      if (story === 'she cancels late') await cancel(trip.tariff.baseFare);
      await seen('endedAt');
      return trip;
    },

    async payDebts() {
      for (const { tripId, state } of await call('listDues')) {
        if (state === 'owed')
          await call('payDue', { tripId, paymentMethodId: methods.card.id });
      }
    },
  };
}
