import { create } from 'zustand';

/**
 * `socket` is the connected socket, and null while it is down. `openConversationId` is the thread
 * that the user is looking at, and null on other screens and in the background.
 */
const useRealtimeStore = create(() => ({ socket: null, openConversationId: null }));

export function useConnectedSocket() {
  return useRealtimeStore((state) => state.socket);
}

export function setConnectedSocket(socket) {
  useRealtimeStore.setState({ socket });
}

export function getOpenConversationId() {
  return useRealtimeStore.getState().openConversationId;
}

export function setOpenConversationId(openConversationId) {
  useRealtimeStore.setState({ openConversationId });
}
