import { FrameDecoder } from '../../../server/drivers/screenlogic/frames.js';
import { GREETING } from '../../../server/drivers/screenlogic/protocol.js';

/** Decodes a client's stream: the greeting, which may be split or joined to the first frame, and then frames. */
export class RequestDecoder {
    #remainingGreeting = GREETING;
    #frameDecoder = new FrameDecoder();

    decodeChunk(chunk) {
        const greetingPart = chunk.subarray(0, this.#remainingGreeting.length);
        if (!greetingPart.equals(this.#remainingGreeting.subarray(0, greetingPart.length))) {
            throw new RangeError('Stream does not start with the ScreenLogic greeting');
        }
        this.#remainingGreeting = this.#remainingGreeting.subarray(greetingPart.length);
        return this.#frameDecoder.decodeChunk(chunk.subarray(greetingPart.length));
    }
}
