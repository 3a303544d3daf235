// Jest applies this to every test, because the member layout opens a socket.
import { FakeSocket } from '../fakes/FakeSocket';

export const io = (_url, options) => new FakeSocket(options);
