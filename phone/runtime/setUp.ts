import { format } from 'node:util';
import { device } from '../native/device';
import { endProcess } from './process';
import { removeNodeGlobals } from './globals';

removeNodeGlobals();

// The app's work runs in real time, not inside act().
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

console.error = console.warn = (...parts) => device.complaints.push(new Error(format(...parts)).stack);

afterEach(() => {
  const complaints = new Set(device.complaints.splice(0));
  if (complaints.size > 0) throw new Error([...complaints].join('\n\n'));
});

afterAll(endProcess);
