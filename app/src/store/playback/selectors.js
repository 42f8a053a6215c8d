export const selectAreCaptionsOn = (state) => state.playback.areCaptionsOn;
