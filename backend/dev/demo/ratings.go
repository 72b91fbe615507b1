package demo

import "context"

func (seeder *seeder) seedRatings(context.Context) error {
	return nil
}
