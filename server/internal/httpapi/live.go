package httpapi

import (
	"errors"

	"github.com/gin-gonic/gin"

	"witmark/server/internal/auth"
)

// LiveHandler implements GET /live.
type LiveHandler struct {
	Tokens *auth.TokenIssuer
}

func (h LiveHandler) connectLive(c *gin.Context) {
	abortWithError(c, errors.ErrUnsupported)
}
