package app_test

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"witmark/server/internal/app"
)

var requiredVariables = []string{
	"DATABASE_URL", "REDIS_URL", "TOKEN_SECRET", "SMTP_HOST", "SMTP_FROM",
	"S3_ENDPOINT_URL", "S3_BUCKET", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY",
}

func TestParseConfigNamesEveryMissingVariable(t *testing.T) {
	_, err := app.ParseConfig(map[string]string{"LOG_LEVEL": "info"})

	for _, name := range requiredVariables {
		require.ErrorContains(t, err, name)
	}
}

func parseConfigWith(variableName, value string) error {
	environment := map[string]string{}
	for _, name := range requiredVariables {
		environment[name] = strings.Repeat("a", 32)
	}
	environment[variableName] = value
	_, err := app.ParseConfig(environment)
	return err
}

func TestParseConfigRefusesAShortTokenSecret(t *testing.T) {
	require.EqualError(t, parseConfigWith("TOKEN_SECRET", "short"), "TOKEN_SECRET must have at least 32 characters")
}

func TestParseConfigRefusesARateLimitOfZero(t *testing.T) {
	require.ErrorContains(t, parseConfigWith("SIGN_IN_REQUESTS_PER_IP_PER_HOUR", "0"), "must be at least 1")
}

func TestConnectionErrorNamesTheVariableAndItsValue(t *testing.T) {
	err := app.NewConnectionError("REDIS_URL", "redis://:hunter2@cache:6379/1", errors.New("refused"))

	require.EqualError(t, err, "cannot connect to REDIS_URL=redis://:xxxxx@cache:6379/1: refused")
}

func TestConnectionErrorOmitsThePasswordInEveryNotation(t *testing.T) {
	for _, serviceURL := range []string{
		"postgres://witmark@db/witmark?password=hunter2",
		"postgres://witmark:hunter2%@db/witmark",
		"witmark:hunter2@db/witmark",
		"host=db password=hunter2",
	} {
		require.NotContains(t, app.NewConnectionError("DATABASE_URL", serviceURL, errors.New("refused")).Error(), "hunter2")
	}
}
