import { answerCalls } from '../../core/threads.js';
import { forgetAll } from '../../sources/remembering.js';
import { prepareSent } from '../../sources/sent.js';

answerCalls((call) => (call === 'forget' ? forgetAll() : prepareSent(call)));
