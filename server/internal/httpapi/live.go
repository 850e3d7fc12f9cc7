package httpapi

import (
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"witmark/server/internal/apperror"
	"witmark/server/internal/realtime"
)

// upgrader keeps the default origin check, which accepts no Origin header or the API's own host.
var upgrader = websocket.Upgrader{
	// An idle connection holds only a small read buffer, and no write buffer.
	ReadBufferSize:  256,
	WriteBufferPool: &sync.Pool{},
	// connectLive reports a failed upgrade as an api.ErrorBody, in place of the default plain text.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// LiveHandler implements GET /live.
type LiveHandler struct {
	Hub *realtime.Hub
}

func (h LiveHandler) connectLive(c *gin.Context) {
	// The upgrade writes to the raw connection, so the log and the metrics would report status 200.
	c.Status(http.StatusSwitchingProtocols)
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		abortWithError(c, apperror.NewInvalidField("headers", "%s", err))
		return
	}
	h.Hub.Accept(socket)
}
