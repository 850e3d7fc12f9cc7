package app

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"time"

	"github.com/caarlos0/env/v11"

	"witmark/server/internal/apple"
	"witmark/server/internal/auth"
	"witmark/server/internal/mail"
	"witmark/server/internal/objectstore"
)

const minTokenSecretLength = 32

// Config is the server's configuration; docs/deployment.md describes each variable.
type Config struct {
	HTTPAddr        string        `env:"HTTP_ADDR" envDefault:":8080"`
	MetricsAddr     string        `env:"METRICS_ADDR" envDefault:"127.0.0.1:9464"`
	TrustedProxies  []string      `env:"TRUSTED_PROXIES"`
	LogLevel        slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	DatabaseURL     string        `env:"DATABASE_URL,notEmpty"`
	RedisURL        string        `env:"REDIS_URL,notEmpty"`
	RedisPrefix     string        `env:"REDIS_PREFIX" envDefault:"witmark"`
	JobPollInterval time.Duration `env:"JOB_POLL_INTERVAL" envDefault:"1s"`
	TokenSecret     string        `env:"TOKEN_SECRET,notEmpty"`

	SignInRateLimits auth.RateLimits    `envPrefix:"SIGN_IN_"`
	SMTP             mail.Config        `envPrefix:"SMTP_"`
	S3               objectstore.Config `envPrefix:"S3_"`
	Apple            apple.Config       `envPrefix:"APPLE_"`
}

// ParseConfig reads a Config from environment variables. Its error names every missing variable.
func ParseConfig(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.TokenSecret) < minTokenSecretLength {
		return Config{}, fmt.Errorf("TOKEN_SECRET must have at least %d characters", minTokenSecretLength)
	}
	if min(config.SignInRateLimits.RequestsPerIPPerHour, config.SignInRateLimits.CodesPerAddressPerHour) < 1 {
		return Config{}, errors.New("SIGN_IN_REQUESTS_PER_IP_PER_HOUR and SIGN_IN_CODES_PER_ADDRESS_PER_HOUR must be at least 1")
	}
	return config, nil
}

// NewConnectionError names the variable and the value, without the password, of a service that
// cannot be used.
func NewConnectionError(variableName, serviceURL string, cause error) error {
	parsed, err := url.Parse(serviceURL)
	if err != nil || parsed.Scheme == "" || parsed.Opaque != "" {
		// The password cannot be located, either in the value or in cause.
		return fmt.Errorf("cannot connect to %s: expected a URL of the form scheme://user:password@host:port/name", variableName)
	}
	parsed.RawQuery = ""
	return fmt.Errorf("cannot connect to %s=%s: %w", variableName, parsed.Redacted(), cause)
}
