// An operator's adapters module for the production build. Texts go to the parent process.
async function rejectCall() {
  throw new Error('This test expects no call to this adapter');
}

export const smsSender = {
  sendSms: async (phone, text) => void process.send({ phone, text }),
};

export const notifier = { registerDevice: rejectCall, send: rejectCall };

export const paymentProcessor = {
  beginCardSetup: rejectCall,
  finishCardSetup: rejectCall,
  removeCard: rejectCall,
  charge: rejectCall,
  findCharge: rejectCall,
  refund: rejectCall,
};
