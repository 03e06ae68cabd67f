import { createActorContext } from '@xstate/react';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { seatFlowMachine } from './machine';

export const Flow = createActorContext(seatFlowMachine);

export function SeatFlowProvider({ children }: { children: ReactNode }) {
  return (
    <Flow.Provider>
      <FollowMoves />
      {children}
    </Flow.Provider>
  );
}

function FollowMoves() {
  const flow = Flow.useActorRef();
  useEffect(() => flow.on('*', ({ type, href }) => router[type](href)).unsubscribe, [flow]);
  return null;
}
