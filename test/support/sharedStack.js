import { after, afterEach } from 'node:test';
import { startTestStack } from './testStack.js';

/** Starts one stack for a test file, and resets it after each test. Await it at the top of the file. */
export async function startSharedStack(options) {
    const stack = await startTestStack(options);
    afterEach(stack.reset);
    after(stack.stop);
    return stack;
}
