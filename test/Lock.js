/** The phone's screen lock. `askOwner` may answer later, as a prompt does. */
export const createLock = ({
  state,
  askOwner = () => state.lock.isOwnerThere,
}) => ({
  hasScreenLock: () => state.lock.hasScreenLock,
  unlock: () => {
    state.lock.timesAsked += 1;
    return askOwner();
  },
  blankRecents: isBlank => {
    state.lock.isRecentsBlank = isBlank;
  },
});
