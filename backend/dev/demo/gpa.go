package demo

import "context"

func (seeder *seeder) seedGpa(context.Context) error {
	return nil
}
