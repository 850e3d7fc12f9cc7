package api

import "github.com/oapi-codegen/nullable"

// ToNullable converts nil to JSON null. A Nullable that is left unset is encoded as a zero value.
func ToNullable[Value any](pointer *Value) nullable.Nullable[Value] {
	if pointer == nil {
		return nullable.NewNullNullable[Value]()
	}
	return nullable.NewNullableWithValue(*pointer)
}
