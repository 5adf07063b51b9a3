import { answerCalls } from '../../core/threads.js';
import { prepareSent } from '../../sources/sent.js';

answerCalls(prepareSent);
