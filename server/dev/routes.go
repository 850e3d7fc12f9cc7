package main

import (
	"cmp"
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"witmark/server/api"
	"witmark/server/dev/seed"
	"witmark/server/dev/standin"
)

type devRoutes struct {
	clock    *offsetClock
	standIns *standin.Services
}

// addDevRoutes returns a handler that serves /dev, and passes every other request to apiHandler.
func addDevRoutes(apiHandler http.Handler, routes devRoutes) http.Handler {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowOriginWithContextFunc: isPreviewOrigin,
		AllowMethods:               []string{"GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:               []string{"Authorization", "Content-Type"},
		ExposeHeaders:              []string{"Retry-After", "X-Request-Id"},
		MaxAge:                     time.Hour,
	}))
	router.GET("/dev/mail", routes.getMail)
	router.GET("/dev/clock", routes.getClock)
	router.POST("/dev/clock", routes.setClock)
	router.GET("/dev/logins", routes.listLogins)
	router.POST("/dev/receipts", routes.createReceipt)
	router.POST("/dev/apple-credentials", routes.createAppleCredentials)
	router.NoRoute(func(c *gin.Context) {
		// The origin has passed the check above, and the API accepts no cross-origin WebSocket.
		c.Request.Header.Del("Origin")
		apiHandler.ServeHTTP(c.Writer, c.Request)
	})
	return router
}

// isPreviewOrigin accepts pages from the local machine, and from the host that serves this API. Any
// other web page that the developer visits must not be able to read sign-in codes.
func isPreviewOrigin(c *gin.Context, origin string) bool {
	originURL, err := url.Parse(origin)
	requestURL := url.URL{Host: c.Request.Host}
	return err == nil && slices.Contains([]string{"localhost", "127.0.0.1", "::1", requestURL.Hostname()}, originURL.Hostname())
}

func (r devRoutes) getMail(c *gin.Context) {
	code, ok := r.standIns.Mail.FindNewestCode(c.Query("to"))
	if !ok {
		c.JSON(http.StatusNotFound, api.ErrorBody{Code: api.ErrorCodeNotFound, Message: "no code has been sent"})
		return
	}
	c.JSON(http.StatusOK, code)
}

func (r devRoutes) getClock(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"now": r.clock.Now()})
}

func (r devRoutes) setClock(c *gin.Context) {
	var request struct {
		Now time.Time `json:"now" binding:"required"`
	}
	if bindBody(c, &request) {
		r.clock.Set(request.Now)
		r.getClock(c)
	}
}

func (r devRoutes) listLogins(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"logins": seed.Logins})
}

func (r devRoutes) createReceipt(c *gin.Context) {
	var request struct {
		ProductID             string    `json:"productId" binding:"oneof=monthly yearly"`
		ExpiresAt             time.Time `json:"expiresAt" binding:"required"`
		OriginalTransactionID string    `json:"originalTransactionId" binding:"max=64,printascii"`
	}
	if !bindBody(c, &request) {
		return
	}
	transactionID := cmp.Or(request.OriginalTransactionID, uuid.NewString())
	receipt, err := r.standIns.Receipts.IssueReceipt(transactionID, request.ProductID, request.ExpiresAt)
	writeResult(c, gin.H{"receipt": receipt, "originalTransactionId": transactionID}, err)
}

func (r devRoutes) createAppleCredentials(c *gin.Context) {
	var request struct {
		Subject string `json:"subject" binding:"required,max=255,printascii"`
		Email   string `json:"email"`
		Nonce   string `json:"nonce" binding:"required"`
	}
	if !bindBody(c, &request) {
		return
	}
	var emailClaims map[string]any
	if request.Email != "" {
		emailClaims = map[string]any{"email": request.Email, "email_verified": true}
	}
	identityToken, err := r.standIns.Apple.IssueIdentityToken(request.Subject, request.Nonce, emailClaims)
	writeResult(c, gin.H{"identityToken": identityToken, "authorizationCode": r.standIns.Apple.IssueAuthorizationCode(request.Subject)}, err)
}

// bindBody decodes the JSON body into request, or answers 400 and returns false.
func bindBody(c *gin.Context, request any) bool {
	err := c.ShouldBindJSON(request)
	if err != nil {
		c.JSON(http.StatusBadRequest, api.ErrorBody{Code: api.ErrorCodeInvalidRequest, Message: err.Error()})
	}
	return err == nil
}

func writeResult(c *gin.Context, result gin.H, err error) {
	if err != nil {
		c.JSON(http.StatusInternalServerError, api.ErrorBody{Code: api.ErrorCodeInternalError, Message: err.Error()})
		return
	}
	c.JSON(http.StatusOK, result)
}
