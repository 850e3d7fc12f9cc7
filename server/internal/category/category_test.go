package category_test

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/category"
)

func TestAllEqualsTheEnumOfTheContract(t *testing.T) {
	document, err := openapi3.NewLoader().LoadFromData(api.OpenAPIDocument)
	require.NoError(t, err)
	var expected []api.Category
	for _, value := range document.Components.Schemas["Category"].Value.Enum {
		expected = append(expected, api.Category(value.(string)))
	}

	assert.Equal(t, expected, category.All)
}
