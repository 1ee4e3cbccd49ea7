// A real timer, such as the snackbar's, would fire at a point that depends on the machine's speed.
// The functions that have no delay stay real.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] })
})
