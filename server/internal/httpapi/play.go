package httpapi

// PlayHandlers implements the operations tagged "play" and "ratings".
type PlayHandlers struct{}
