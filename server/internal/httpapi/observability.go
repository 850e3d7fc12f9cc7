package httpapi

import (
	"log/slog"
	"net/http"
	"regexp"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const requestIDHeader = "X-Request-Id"

var requestIDPattern = regexp.MustCompile(`^[\w.=-]{1,64}$`)

// logRequests assigns a request id, unless the load balancer did, and logs one record per request.
// It logs the route pattern, and no path, query, header or body, which can hold secrets.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		requestID := c.GetHeader(requestIDHeader)
		if !requestIDPattern.MatchString(requestID) {
			requestID = uuid.NewString()
		}
		c.Header(requestIDHeader, requestID)

		c.Next()

		attributes := []slog.Attr{
			slog.String("request_id", requestID),
			slog.String("route", formatRoute(c)),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_us", time.Since(startTime).Microseconds()),
		}
		if _, isAuthenticated := c.Get(userIDKey); isAuthenticated {
			attributes = append(attributes, slog.String("user_id", getUserID(c).String()))
		}
		if err := c.Errors.Last(); err != nil {
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		level := slog.LevelInfo
		if c.Writer.Status() >= http.StatusInternalServerError {
			level = slog.LevelError
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func measureRequests(registerer prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "witmark_http_request_duration_seconds",
		Help:    "Duration of HTTP requests by route and status.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2, 14),
	}, []string{"route", "status"})
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		durations.WithLabelValues(formatRoute(c), strconv.Itoa(c.Writer.Status())).Observe(time.Since(startTime).Seconds())
	}
}

// formatRoute returns one of a bounded set of values, as a metric label must.
func formatRoute(c *gin.Context) string {
	if c.FullPath() == "" {
		return "unmatched"
	}
	return c.Request.Method + " " + c.FullPath()
}
