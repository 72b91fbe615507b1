package contract_test

import (
	"maps"
	"slices"

	"zameel/test/testserver"
)

// buildValidBody returns a body that passes the rules between the operation's fields, which its
// schema cannot state. It returns nil for an operation that generated bodies already succeed on.
func (generator generator) buildValidBody(operation operation) testserver.JSON {
	listing := testserver.JSON{"title": "Calculus", "condition": "good", "price": 40, "currency": "SAR"}
	return map[string]testserver.JSON{
		"sendSignInCode": {"email": generator.generateID("") + "@example.org"},
		"createListing":  listing,
		"updateListing":  listing,
		"createPost":     {"type": "poll", "text": "When?", "pollOptions": []any{"Now", "Later"}, "pollDurationHours": 2},
		"createSuggestion": {
			"type": "professor", "name": "Rana Saleh", "universityId": generator.generateID("university"),
		},
		"createReview": {
			"targetType": "course", "targetId": generator.generateID("course"), "text": "The weekly problem sets prepare you well.",
			"scores": testserver.JSON{"rating": 4, "difficulty": 3, "workload": 3},
		},
	}[operation.OperationID]
}

// replaceOneProperty gives one property of a valid body a generated value.
func (generator generator) replaceOneProperty(operation operation, body testserver.JSON) testserver.JSON {
	properties := operation.getBodySchema().Properties
	name := pickItem(generator, slices.Sorted(maps.Keys(properties)))
	body[name] = generator.generateValue(name, properties[name])
	return body
}
