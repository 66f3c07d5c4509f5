export { AI_FAILURES, AiError, type AiFailure } from './failures';
export { createGemini } from './gemini';
